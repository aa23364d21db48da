import { ButtonPair } from '../ButtonPair';
import { Disclaimer } from '../Disclaimer';

/** The pinned disclaimer above one or two buttons. */
export function ResultFooter({ children }) {
  return (
    <>
      <Disclaimer />
      <ButtonPair>{children}</ButtonPair>
    </>
  );
}
