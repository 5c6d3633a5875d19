export const spacing = {
    xxs: 2,
    xs: 4,
    sm: 8,
    md: 12,
    row: 14,
    lg: 16,
    xl: 20,
    xxl: 24,
};

export const radii = { field: 14, card: 18, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const shadows = {
    card: "0 2px 10px rgba(15,42,85,0.06)",
    raised: "0 6px 16px rgba(15,42,85,0.24)",
};

export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

export const typography = {
    display: {
        fontFamily: fonts.semiBold,
        fontSize: 36,
        lineHeight: 44,
        letterSpacing: -0.7,
    },
    headline: {
        fontFamily: fonts.semiBold,
        fontSize: 26,
        lineHeight: 32,
        letterSpacing: -0.5,
    },
    title: {
        fontFamily: fonts.semiBold,
        fontSize: 20,
        lineHeight: 26,
        letterSpacing: -0.2,
    },
    heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
    input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
    micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};
