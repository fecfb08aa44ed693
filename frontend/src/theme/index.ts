export { useTheme } from '@/context/ThemeContext';
export { makeStyles } from './make-styles';
export * from './tokens';
