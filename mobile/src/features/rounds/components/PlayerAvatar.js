import { Avatar } from '../../../components';

export function PlayerAvatar({ player: { displayName, avatarUrl, isDeleted }, ...props }) {
  return <Avatar name={displayName} avatarUrl={avatarUrl} deleted={isDeleted} {...props} />;
}
