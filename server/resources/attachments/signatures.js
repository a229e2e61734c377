/** Whether this user uploaded a signature for the movement. */
export async function hasSignature(trx, user, movementId) {
  const signature = await trx
    .selectFrom('attachments')
    .select('id')
    .where(eb =>
      eb.and({
        parentType: 'movement',
        parentId: movementId,
        kind: 'signature',
        uploadedBy: user.id,
      }),
    )
    .executeTakeFirst();
  return Boolean(signature);
}
