import { Role } from '../../generated/api-enums';
import { Avatar, IconTile } from '../ui';

export function OtherPartyAvatar({ conversation, size }) {
  const { role, isPrivate, otherParty } = conversation;
  if (otherParty.isDeleted) {
    return <IconTile icon="person" tone="neutral" size={size} />;
  }
  if (role === Role.COHOST && isPrivate) {
    return <IconTile icon="lock-closed" tone="private" size={size} />;
  }
  return <Avatar name={otherParty.name} imageUrl={otherParty.logoUrl} size={size} />;
}
