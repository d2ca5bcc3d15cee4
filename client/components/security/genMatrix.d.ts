declare module 'react-native-qrcode-svg/src/genMatrix' {
  export default function genMatrix(text: string, errorCorrection: 'M'): number[][];
}
