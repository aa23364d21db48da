import { subDays } from 'date-fns';

import { buildPhoto } from '../../tests/support/photos';

/** Saves a scan of the astronaut that was captured `daysAgo` days ago. */
export async function addPastScan(phone, kind, daysAgo = 0) {
  return phone.addScan({
    kind,
    photo: await buildPhoto('astronaut'),
    capturedAt: subDays(new Date(), daysAgo).toISOString(),
  });
}

/** Saves an earlier face scan, with its stored score lowered by `points`. */
export async function addLowerFaceScan(phone, points) {
  const { id, face } = await addPastScan(phone, 'face', 14);
  const patch = { face: { ...face, beautyScore: face.beautyScore - points } };
  await phone.page.evaluate(
    args =>
      globalThis.lumelaServices.records.updateMany([args.id], () => args.patch),
    { id, patch }
  );
}

/** Saves a face scan while the analysis endpoint is unreachable. */
export async function addPendingFaceScan(phone) {
  await phone.context.route('**/ai/analyze', route => route.abort());
  await phone.launch();
  const photo = await buildPhoto('astronaut');
  await phone.page.evaluate(
    async uri => {
      const { captures } = globalThis.lumelaServices;
      const { id } = await captures.createDraft({ kind: 'face', uri });
      await captures.saveDraft(id);
    },
    `data:image/jpeg;base64,${photo.toString('base64')}`
  );
}
