export const scenes = [{ name: 'app-first-run', dataset: 'empty', async open() {} }];
