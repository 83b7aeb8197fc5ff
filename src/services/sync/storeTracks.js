/** Stores downloaded `tracks`. They are immutable, so this need not wait for open editors. */
export async function storeTracks(context, tracks) {
  if (tracks.length === 0) return;
  await context.runExclusive(async (transaction) => {
    for (const { id, data } of tracks) {
      if (data !== null) await transaction.writeEncodedTrack(id, data);
    }
    await transaction.refreshRecords();
  });
}
