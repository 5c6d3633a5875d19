export const documentPicker = {
    pickPdf: () =>
        new Promise(resolve => {
            const input = document.createElement("input");
            input.type = "file";
            input.accept = "application/pdf";
            input.oncancel = () => resolve(null);
            input.onchange = () => {
                const [file] = input.files;
                resolve({ name: file.name, size: file.size, formPart: file });
            };
            input.click();
        }),
};
