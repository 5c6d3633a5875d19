import { useTheme } from "../Config/theme";

/** Draws a Lucide `icon` in one of the theme's colors. */
const Icon = ({ icon: LucideIcon, color = "textSecondary", size = 18 }) => {
    const { colors } = useTheme();
    return <LucideIcon aria-hidden color={colors[color]} size={size} />;
};

export default Icon;
