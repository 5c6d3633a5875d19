import { useRoute } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useLocalQuery } from "../../Database/hooks";
import ScreenLayout from "../layout/ScreenLayout";

/**
 * Renders `children(data)` once `readData(database, routeParams)` has returned data. The form then
 * stays mounted, with the user's input, even if its row is deleted.
 */
const FormLoader = ({ title, readData, children }) => {
    const { key, params = {} } = useRoute();
    // The route's key keeps a form from starting with the cached values of an earlier visit.
    const query = useLocalQuery(
        ["form", key, params],
        database => readData(database, params),
        {
            placeholderData: keepPreviousData,
        },
    );
    const [data, setData] = useState(null);
    if (query.data && query.data !== data) {
        setData(query.data);
    }
    return data ? (
        children(data)
    ) : (
        <ScreenLayout title={title} navigationButton="close" query={query} />
    );
};

export default FormLoader;
