export { AskForCorrectionScreen as default } from '@/components/screens/corrections/AskForCorrectionScreen';
