export { default } from '../../../screens/PhotoViewerScreen';
