declare module '*.css';

declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}
