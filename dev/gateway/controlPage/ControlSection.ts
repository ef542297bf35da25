export interface ControlButton {
  label: string;
  isSelected?: boolean;
  /** `value` is the selected option of the row, if it has options. */
  runAction: (value: string) => unknown;
}

export interface ControlRow {
  /** Unique on the page; a form submission identifies its row by it. */
  label: string;
  detail?: string;
  options?: { value: string; label: string }[];
  buttons: ControlButton[];
}

export interface ControlSection {
  title: string;
  rows: ControlRow[];
}
