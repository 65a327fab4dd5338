-- Finds a public item by its barcode, however it was spaced. A UPC is the EAN that starts with 0.
create index items_by_barcode on items ((ltrim(translate(barcode, ' +-', ''), '0')) collate "C") where barcode is not null;
