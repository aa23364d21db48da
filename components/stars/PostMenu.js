import { usePostActions } from '../../hooks/usePostActions';
import { OptionSheet } from '../OptionSheet';
import { ReportSheet } from './ReportSheet';

/** @param {{ post: import('../../services/community/stars').Post, isVisible: boolean, onClose: () => void }} props */
export function PostMenu({ post, isVisible, onClose }) {
  const { actions, reportSheetProps } = usePostActions(post);
  return (
    <>
      <OptionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={post.authorDisplayName}
        options={actions.map(({ label, icon }, value) => ({
          value,
          label,
          icon,
        }))}
        onSelect={index => actions[index].run()}
      />
      <ReportSheet {...reportSheetProps} />
    </>
  );
}
