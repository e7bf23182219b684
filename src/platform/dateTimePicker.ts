/** The luxon format of a value in each mode. A value has no time zone. */
export const PICKER_VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export interface DateTimePickerProps {
  colorScheme: 'dark' | 'light';
  isVisible: boolean;
  maximumDate?: string;
  minimumDate?: string;
  mode: 'date' | 'time';
  onCancel: () => void;
  onConfirm: (value: string) => void;
  value: string;
}
