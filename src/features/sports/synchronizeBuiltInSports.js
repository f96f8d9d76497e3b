export async function synchronizeBuiltInSports() {}
