export { BENCHMARK_FIELDS, BenchmarkChoice } from './BenchmarkChoice';
export { ActionButton } from './buttons';
export { CageGrid, CagePicker } from './CageGrid';
export { DoubleTapGuard, useDoubleTapGuard, useIsSecondHalf } from './DoubleTapGuard';
export { EmptyState } from './EmptyState';
export { ExportBackupButton } from './ExportBackupButton';
export { FaultScreen } from './FaultScreen';
export { GameListRow, GameRow } from './GameRow';
export { GuideButton } from './GuideButton';
export { HeaderBand } from './HeaderBand';
export { Icon } from './Icon';
export { ImportButton } from './ImportButton';
export { ImportedNamesakes } from './ImportedNamesakes';
export { Column, Grow, KEYBOARD_SCROLLS, Row } from './layout';
export { Page, ScrollPage } from './Page';
export { PlayBadge } from './PlayBadge';
export { RecordRow } from './RecordRow';
export { chosenProps } from './screenReader';
export { SHEET_ROWS, SheetRow } from './SheetRow';
export { ShotMap } from './ShotMap';
export { SpanFields, useSpan } from './SpanFields';
export { CLEARS_ROW, MAN_DOWN_ROW, playRow, POSSESSION_ROWS } from './statRows';
export { StatTable } from './StatTable';
export { ListRow, Panel, TABLE_INSET, TablePanel } from './surfaces';
export { describeGoalieLine, Timeline } from './Timeline';
export { Body, Caption, Figure, Heading, Strong } from './Typography';
export { remedyFor } from './UnsavedBanner';
export { useShareAction } from './useShareAction';
export { useWhenFocused } from './useWhenFocused';

export { distance, touchesOf } from './doubleTaps/touches';

export { CheckChipsField, ChipsField, ChoiceChip } from './forms/ChipsField';
export { DateField } from './forms/DateField';
export { DateRangeFields } from './forms/DateRangeFields';
export { FieldNote } from './forms/FieldNote';
export { Field, FormPage } from './forms/FormPage';
export { MainField } from './forms/MainField';
export { MoreOptions } from './forms/MoreOptions';
export { NameField } from './forms/NameField';
export { labelOptions, pickable, recordOptions, withBlank } from './forms/options';
export { PickerField } from './forms/PickerField';
export { TextField } from './forms/TextField';

export { ConfirmDialog } from './overlays/ConfirmDialog';
export { OptionsSheet } from './overlays/OptionsSheet';
export { OverlayHost, useIsCovered } from './overlays/Overlay';
export { RootMessages } from './overlays/RootMessages';
export { Sheet } from './overlays/Sheet';
export { SheetButtons } from './overlays/SheetButtons';

export { LineTimeSheet, reassignmentNote } from './scoreboard/LineTimeSheet';
export { MomentRow } from './scoreboard/MomentRow';
export { ScoreAndTimesSheet } from './scoreboard/ScoreAndTimesSheet';

export { TotalsList } from './totals/TotalsList';
