import { fillTray, turned, useTray } from '../../../../store/trays';
import { useShown } from '../pictures/useShown';
import { useTask } from '../../saving/useTask';
import { capturePage } from './capturePage';

/** The pages in a tray, the one on show, and what can be done to them. */
export function useReview(tray, first) {
  const pages = useTray(tray) ?? [];
  const { shown, show, step } = useShown(
    pages.length,
    first ?? pages.length - 1,
  );
  const { run, busy } = useTask();
  const page = pages[shown];

  const replaceWith = (...others) =>
    fillTray(
      tray,
      pages.flatMap(each => (each === page ? others : each)),
    );

  const add = source =>
    run(async () => {
      const added = await capturePage(source);
      if (added) {
        show(pages.length);
        await fillTray(tray, [...pages, added]);
      }
    });

  const retake = () =>
    run(async () => {
      const retaken = await capturePage('camera');
      if (retaken) {
        await replaceWith({ ...retaken, replaces: page.replaces });
      }
    });

  return {
    pages,
    page,
    shown,
    show,
    step,
    busy,
    run,
    add,
    retake,
    rotate: () => run(async () => replaceWith(await turned(page))),
    remove: () => run(() => replaceWith()),
  };
}
