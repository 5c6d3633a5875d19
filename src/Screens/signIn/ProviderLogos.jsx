import Svg, { G, Path, Rect } from "react-native-svg";

export const GoogleLogo = ({ size }) => (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
        <G fill="none" strokeWidth={4}>
            <Path d="M15.3 4A8 8 0 0 0 2.8 6.5" stroke="#EA4335" />
            <Path d="M2.8 6.5A8 8 0 0 0 2.8 13.5" stroke="#FBBC05" />
            <Path d="M2.8 13.5A8 8 0 0 0 15 16.2" stroke="#34A853" />
            <Path d="M15 16.2A8 8 0 0 0 18 10H10" stroke="#4285F4" />
        </G>
    </Svg>
);

export const MicrosoftLogo = ({ size }) => (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 21 21">
        <Rect x={1} y={1} width={9} height={9} fill="#F25022" />
        <Rect x={11} y={1} width={9} height={9} fill="#7FBA00" />
        <Rect x={1} y={11} width={9} height={9} fill="#00A4EF" />
        <Rect x={11} y={11} width={9} height={9} fill="#FFB900" />
    </Svg>
);
