import { OtherPartyAvatar } from '../../../components/conversation/OtherPartyAvatar';
import { BackButton } from '../../../components/layout';
import { Caption, Column, MenuButton, Row, Text, Touchable } from '../../../components/ui';
import { useConversationActions } from '../../../hooks/conversation/useConversationActions';
import { sizes } from '../../../theme';
import { useStyles } from '../ConversationScreen.styles';

/** `reveal` replaces the masked names while the co-host has the reveal. */
export function ConversationHeader({ conversation, reveal }) {
  const styles = useStyles();
  const { primaryLink, menuActions } = useConversationActions(conversation);
  const name = reveal?.ownerName ?? conversation.otherParty.name;

  const identity = (
    <>
      <OtherPartyAvatar conversation={conversation} size={sizes.touchTarget} />
      <Column gap="none" isFlexible>
        <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Caption numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {reveal?.propertyTitle ?? conversation.propertyLabel}
        </Caption>
      </Column>
    </>
  );

  return (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      {primaryLink ? (
        <Touchable
          accessibilityHint={primaryLink.label}
          onPress={primaryLink.onPress}
          style={styles.headerLink}
        >
          {identity}
        </Touchable>
      ) : (
        <Row isFlexible>{identity}</Row>
      )}
      <MenuButton title={name} actions={menuActions} />
    </Row>
  );
}
