export default 'PdfView';
