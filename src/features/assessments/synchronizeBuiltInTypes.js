export async function synchronizeBuiltInTypes() {}
