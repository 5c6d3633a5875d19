export function buildPlace(fields) {
    return {
        id: "place-1",
        label: "Home",
        addressText: "418 Alder Row, Columbus, OH 43215",
        postalCode: "43215",
        ...fields,
    };
}
