import { useQuery } from "@tanstack/react-query";

import { fetchLabelPdf } from "../../Api/labels";
import { useServices } from "../../Config/services";
import { useIsOffline } from "../../stores/syncStore";

/** Its `data` is the PDF in base64. A label's file never changes. */
export function useLabelPdfQuery(labelId) {
    const { apiClient } = useServices();
    return useQuery({
        queryKey: ["labelPdf", labelId],
        queryFn: () => fetchLabelPdf(apiClient, labelId),
        enabled: !useIsOffline(),
        staleTime: Infinity,
    });
}
