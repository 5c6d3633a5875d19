<!doctype html>
<style>
    body {
        margin: 0;
    }
    canvas {
        display: block;
        width: 100vw;
        height: 100vh;
        object-fit: contain;
    }
</style>
<script type="module">
    import { getDocument } from "/node_modules/unpdf/dist/pdfjs.mjs";

    window.drawFirstPage = async content => {
        const pdf = await getDocument({
            data: atob(content),
            useSystemFonts: true,
        }).promise;
        const page = await pdf.getPage(1);
        const viewport = page.getViewport({ scale: 2 });
        const canvas = document.createElement("canvas");
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        await page.render({ canvas, viewport }).promise;
        document.body.append(canvas);
    };
</script>
