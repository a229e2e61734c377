import { deleteWrite } from '../../../../api/attachments';
import { confirm, toast } from '../../../../components';
import { forgetPicture } from '../../../../store/pictures';
import { discard } from '../../../../store/queue/review';
import { queuedActions } from '../../../../store/queue/state';
import { useWrite } from '../../saving/useWrite';

const uploadOf = picture => queuedActions().find(({ id }) => id === picture.id);

const agrees = (picture, name) =>
  confirm({
    title: 'Delete this page?',
    message: uploadOf(picture)
      ? 'It has not been uploaded, and this phone has the only copy.'
      : `It will be gone from ${name} for everyone.`,
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    danger: true,
  });

/** `remove(picture)` asks first, and gives whether the picture is gone. */
export function useDeletion(name) {
  const { write, busy } = useWrite();

  async function withdraw(upload) {
    // An upload that was cut may have arrived all the same.
    if (upload.tried && !(await write([deleteWrite(upload, name, 'photos')]))) {
      return false;
    }
    await discard([upload]);
    toast.good('Page deleted');
    return true;
  }

  async function remove(picture) {
    if (!(await agrees(picture, name))) {
      return false;
    }
    // Looked up now, since it may have been accepted behind the question.
    const upload = uploadOf(picture);
    const gone = upload
      ? await withdraw(upload)
      : await write([deleteWrite(picture, name)], 'Page deleted');
    if (gone) {
      await forgetPicture(picture.id);
    }
    return Boolean(gone);
  }

  return { remove, busy };
}
