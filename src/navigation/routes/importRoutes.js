import { ImportScreen } from '../../features/import/screens/ImportScreen';

export const importRoutes = [{ name: 'Import', component: ImportScreen }];
