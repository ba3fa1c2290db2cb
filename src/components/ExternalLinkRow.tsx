import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { Icon } from './Icon';
import { ROW_STYLE, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ExternalLinkRowProps extends RowContentProps {
  url: string;
}

/** A settings-style row that leaves the app. Its container supplies the horizontal padding. */
export function ExternalLinkRow({
  url,
  ...contentProps
}: ExternalLinkRowProps) {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={ROW_STYLE}>
      <RowContent {...contentProps} />
      <Icon icon={faArrowUpRightFromSquare} size={13} color="muted" />
    </Touchable>
  );
}
