export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** 'YYYY-MM-DD' for a date and 'HH:mm' for a time, both as on the rider's own wall. */
  value: string | null;
  onChange: (value: string | null) => void;
  optional?: boolean;
  invalid?: boolean;
}
