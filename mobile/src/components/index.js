export { BadgeArt, getBadgeScale } from './artwork/BadgeArt';
export { CategoryCover } from './artwork/CategoryCover';
export { Logo, StorePin } from './artwork/Logo';
export { MapArt } from './artwork/MapArt';
export { QrCode } from './artwork/QrCode';

export { Avatar } from './basic/Avatar';
export { Button } from './basic/Button';
export { Chip, ChipGroup } from './basic/Chip';
export { Icon } from './basic/Icon';
export { IconButton } from './basic/IconButton';
export { IconLabel } from './basic/IconLabel';
export { IconTile } from './basic/IconTile';
export { NumberTile } from './basic/NumberTile';
export { Tag } from './basic/Tag';
export { Text } from './basic/Text';
export { Touchable } from './basic/Touchable';

export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorState } from './feedback/ErrorState';
export { FormSkeleton } from './feedback/FormSkeleton';
export { ProgressBar } from './feedback/ProgressBar';
export { hasUsableData, QueryView } from './feedback/QueryView';
export { Skeleton, SkeletonList } from './feedback/Skeleton';
export { useLiveRegion } from './feedback/useLiveRegion';

export { ChoiceRow } from './forms/ChoiceRow';
export { CodeField } from './forms/CodeField';
export { Field } from './forms/Field';
export { FieldRow } from './forms/FieldRow';
export { FormTextField } from './forms/FormTextField';
export { Input } from './forms/Input';
export { OptionField } from './forms/OptionField';
export { SearchField } from './forms/SearchField';
export { SegmentedControl } from './forms/SegmentedControl';
export { SelectField } from './forms/SelectField';
export { Stepper } from './forms/Stepper';
export { Switch, SwitchRow } from './forms/Switch';
export { TextField } from './forms/TextField';

export { Card } from './layout/Card';
export { Divider } from './layout/Divider';
export { Footer } from './layout/Footer';
export { Header } from './layout/Header';
export { ListGroup } from './layout/ListGroup';
export { ListRow } from './layout/ListRow';
export { PagedList } from './layout/PagedList';
export { getPaginationProps } from './layout/paginationProps';
export { Screen } from './layout/Screen';
export { ScreenList } from './layout/ScreenList';
export { FormScrollView, ScreenScrollView } from './layout/ScrollViews';
export { SectionHeader } from './layout/SectionHeader';
export { StatRow } from './layout/StatRow';
export { TabList } from './layout/TabList';
export { Tabs } from './layout/Tabs';
export { useRefreshControl } from './layout/useRefreshControl';

export { Dialog } from './overlays/Dialog';
export { OptionPicker } from './overlays/OptionPicker';
export {
  OverlayProvider,
  useActionSheet,
  useConfirm,
  useDismissOverlays,
  useToast,
} from './overlays/OverlayProvider';
export { Sheet } from './overlays/Sheet';
export { useEntryProgress } from './overlays/useEntryProgress';
export { useErrorToast } from './overlays/useErrorToast';
