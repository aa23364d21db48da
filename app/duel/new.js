import { DuelCapture } from '../../components/duel/DuelCapture';
import { useNewDuel } from '../../hooks/useNewDuel';

export default function NewDuelScreen() {
  const { side, addScan } = useNewDuel();
  return <DuelCapture key={side} side={side} onComplete={addScan} />;
}
