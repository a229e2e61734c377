import { useQuery } from '@tanstack/react-query';
import { fileUri } from '../device/files';
import { findPicture, keepDownloaded } from '../store/pictures';
import { download } from './http/download';
import { paths } from './http/paths';

/** The picture's file on this phone, which is downloaded if it has to be. */
export const pictureFile = async (picture, size) =>
  (await findPicture(picture, size)) ??
  keepDownloaded(picture.id, size, () =>
    download(paths.attachments(picture.id, size)),
  );

/** A query for what an Image needs. `size` is 'file' or 'thumbnail'. */
export const usePictureUri = (picture, size) =>
  useQuery({
    queryKey: ['picture', picture.id, size, picture.file],
    queryFn: async () => fileUri(await pictureFile(picture, size)),
    // Files move and are evicted, so an address is not kept past its use.
    gcTime: 0,
    meta: { passing: true },
  });
