/** Returns `players` with those in `memberIds` first, and otherwise in the same order. */
export function listMembersFirst(players, memberIds) {
  const memberIdSet = new Set(memberIds);
  return [
    ...players.filter(player => memberIdSet.has(player.id)),
    ...players.filter(player => !memberIdSet.has(player.id)),
  ];
}
