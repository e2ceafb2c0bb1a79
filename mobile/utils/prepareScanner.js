/** A phone's camera reads QR codes by itself. A browser's needs a decoder. */
export const prepareScanner = async () => true;
