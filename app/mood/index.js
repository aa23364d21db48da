export { MoodDiary as default } from '../../components/mood/MoodDiary';
