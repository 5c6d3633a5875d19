import { useNavigation, useRoute } from "@react-navigation/native";

import SoldItemRow from "../sales/SoldItemRow";

/** The sale of a label form. Pressing it chooses another. */
const SelectedSaleRow = ({ sale }) => {
    const navigation = useNavigation();
    const formRouteName = useRoute().name;

    return (
        <SoldItemRow
            sale={sale}
            onPress={() => navigation.navigate("LabelSale", { formRouteName })}
        />
    );
};

export default SelectedSaleRow;
