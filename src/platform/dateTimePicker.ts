/** Values are `yyyy-MM-dd` in `date` mode and `HH:mm` in `time` mode, with no time zone. */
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
