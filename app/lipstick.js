export { LipstickScreen as default } from '../components/lipstick/LipstickScreen';
