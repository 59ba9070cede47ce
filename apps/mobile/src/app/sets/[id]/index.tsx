export { SetScreen as default } from '../../../features/set-progress/set-screen';
