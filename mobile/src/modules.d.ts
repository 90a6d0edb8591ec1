// The package types its index only, which would also pull in the SVG indicators.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}
