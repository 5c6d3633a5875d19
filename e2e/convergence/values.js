// Edits and emails draw on the same few values, so that they often concern the same rows.
export const RETAILER = "Target";
export const ORDER_NUMBERS = [1, 2, 3, 4, 5].map(
    digit => `10200341882${digit}`,
);
export const TITLES = [
    "Prismatic Evolutions ETB",
    "151 Booster Bundle",
    "Wireless Controller",
];
export const TRACKING_NUMBERS = [
    "1Z84F2W90300000014",
    "1Z84F2W90300000023",
    "1Z84F2W90300000032",
    "1Z84F2W90300000041",
    "1Z84F2W90300000050",
];
export const ADDRESSES = [
    "418 Alder Row, Columbus, OH 43215",
    "60 Depot Ln, Dublin, OH 43017",
];
export const DAYS = ["2025-12-30", "2025-12-31", "2026-01-02"];
