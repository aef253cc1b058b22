export {AttachSheet} from './components/attach-sheet';
export {AttachmentList} from './components/attachment-list';
export {useOpenAttachment} from './hooks/useOpenAttachment';
export {ImageViewerScreen} from './screens/ImageViewerScreen';
