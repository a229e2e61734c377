// What staff do at their phones, through the app's own writes.
import { dayOf } from '../../rules/dates';
import { sampleSerial } from '../../server/samples/serials';

const NEXT = {
  Registered: ['Received'],
  Received: ['Located', 'Missing'],
  Missing: ['Located'],
  Located: ['Missing', 'Delivered', 'Packed', 'Packed'],
};

/**
 * Gives `nextWrites(handset)`. A phone believes in its own view of a receipt,
 * and now and then takes up another phone's, which causes conflicts.
 */
export function createWork({ chance, agent, invoice }) {
  const desks = new Map();
  let boxes = 0;

  function newPicture({ disk }) {
    const id = chance.uuid();
    disk.files.add(`pending/${id}`);
    return { id, file: `pending/${id}` };
  }

  function receiveNewBox({ app }, desk) {
    // Some boxes have been scanned before, here or at another phone.
    const box = chance.oneIn(6) ? chance.below(boxes + 1) : boxes++;
    const { tracking, write } = app.planRegistration(
      { value: sampleSerial('UPS', box) },
      { status: 'Arrived' },
    );
    const created = app.createReceipt({
      agentId: agent.id,
      shipperName: 'Sample Shipper',
      description: 'Sample goods',
      pieces: 1,
      weightLb: 2,
      trackingIds: [tracking.id],
    });
    desk.receipts.push(created.receipt);
    return [write, created.write];
  }

  function pack({ app }, desk, receipt) {
    const writes = [];
    if (!desk.dispatch) {
      const details = {
        id: chance.uuid(),
        packingForm: 'pallet',
        destination: 'Sample Port',
      };
      desk.dispatch = { ...details, status: 'Open', receiptCount: 0 };
      writes.push(app.createDispatch(details));
    }
    writes.push(...app.packReceipts(desk.dispatch, [receipt]));
    if (chance.oneIn(3)) {
      const closed = {
        ...desk.dispatch,
        status: 'Closed',
        receipts: [receipt],
      };
      writes.push(app.closeDispatch(desk.dispatch), app.sendDispatch(closed));
      desk.dispatch = null;
    }
    return writes;
  }

  function moveOn(handset, desk, receipt) {
    const status = chance.pick(NEXT[receipt.status]);
    const signed = status === 'Received' || status === 'Delivered';
    const before = { ...receipt };
    receipt.status = status;
    desk.receipts = desk.receipts.filter(other => other.status in NEXT);
    if (status === 'Packed') {
      return pack(handset, desk, before);
    }
    return handset.app.stepWrites(before, {
      status,
      note: 'Sample note',
      location: 'B-12',
      signer: 'Sample Signer',
      signature: signed && newPicture(handset).file,
      photos: signed && chance.oneIn(2) ? [newPicture(handset)] : [],
    });
  }

  const photograph = (handset, desk, receipt) =>
    handset.app.photoWrites([newPicture(handset)], {
      name: receipt.tempCode,
      parentType: 'receipt',
      parentId: receipt.id,
    });

  const takePayment = ({ app }) => [
    app.recordPayment(invoice, {
      amount: 1,
      date: dayOf(new Date()),
      method: 'Cash',
    }),
  ];

  const TASKS = { receiveNewBox, moveOn, photograph, takePayment };
  const WEIGHTS = {
    receiveNewBox: 5,
    moveOn: 16,
    photograph: 2,
    takePayment: 1,
  };

  return function nextWrites(handset) {
    const user = handset.app.currentUser();
    const desk = desks.get(user.id) ?? { receipts: [] };
    desks.set(user.id, desk);

    const colleagues = chance.pick(chance.pick([...desks.values()]).receipts);
    if (colleagues && chance.oneIn(40)) {
      desk.receipts.push({ ...colleagues });
    }
    const receipt = chance.pick(desk.receipts);
    const task = receipt ? chance.weighted(WEIGHTS) : 'receiveNewBox';
    return TASKS[task](handset, desk, receipt);
  };
}
