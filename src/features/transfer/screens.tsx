/** One lazy chunk for both, since they share the file formats. */
export { ExportScreen } from './ExportScreen';
export { ImportScreen } from './ImportScreen';
