import PlaceFormScreen from "./PlaceFormScreen";
import PlacesScreen from "./PlacesScreen";

export const placeRoutes = [
    { name: "Places", component: PlacesScreen },
    { name: "PlaceForm", component: PlaceFormScreen },
];
