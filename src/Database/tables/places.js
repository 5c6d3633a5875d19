import { scalar } from "../columnTypes";

export const placesTable = {
    name: "places",
    noun: "place",
    columns: { label: scalar, addressText: scalar, postalCode: scalar },
};
