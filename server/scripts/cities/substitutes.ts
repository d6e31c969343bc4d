/** The GeoNames name of a city that it spells differently, or lists only by a central district. */
export const ALTERNATE_NAMES: Record<string, string> = {
  'Getafe, Bohol': 'Jetafe',
  'Guinsiliban, Camiguin': 'Guinisiliban',
  'Jipapad, Eastern Samar': 'Hipadpad',
  'Mapun, Tawi-Tawi': 'Mapun',
  'Muntinlupa, Metro Manila': 'Putatan',
  'Presentacion, Camarines Sur': 'Parabcan',
  'San Carlos, Negros Occidental': 'Prosperidad',
  'San Carlos, Pangasinan': 'Libas',
  'San Jose, Nueva Ecija': 'Sibul',
  'Sergio Osmeña Sr., Zamboanga del Norte': 'Sergio Osmeña Sr',
  'Sibutad, Zamboanga del Norte': 'Sibutao',
  'Silay, Negros Occidental': 'Capitan Ramon',
  'Valencia, Bukidnon': 'NIA Valencia'
}

/** An adjacent town, for a city that GeoNames lacks and that lies far from its province's centre. */
export const ADJACENT_TOWNS: Record<string, string> = {
  'Arakan, Cotabato': 'President Roxas',
  'Baliangao, Misamis Occidental': 'Calamba',
  'Baliguian, Zamboanga del Norte': 'Siocon',
  'Banton, Romblon': 'Corcuera',
  'Buenavista, Quezon': 'Guinayangan',
  'Burgos, Surigao del Norte': 'Santa Monica',
  'Carmen, Cebu': 'Danao',
  'Casiguran, Aurora': 'Dinalongan',
  'Concepcion, Romblon': 'Corcuera',
  'Dilasag, Aurora': 'Dinalongan',
  'Gen. Mariano Alvarez, Cavite': 'Carmona',
  'Hinabangan, Samar': 'Paranas',
  'Kinoguitan, Misamis Oriental': 'Sugbongkogon',
  'La Libertad, Zamboanga del Norte': 'Sapang Dalaga',
  'Laoac, Pangasinan': 'Manaoag',
  'Limasawa, Southern Leyte': 'Padre Burgos',
  'Magsaysay, Palawan': 'Cuyo',
  'Marabut, Samar': 'Basey',
  'Mercedes, Eastern Samar': 'Guiuan',
  'Pinabacdao, Samar': 'Calbiga',
  'Piñan, Zamboanga del Norte': 'Polanco',
  'Rizal, Zamboanga del Norte': 'Sapang Dalaga',
  'Roseller Lim, Zamboanga Sibugay': 'Ipil',
  'Santo Tomas, Pangasinan': 'Alcala',
  'Sominot, Zamboanga del Sur': 'Midsalip',
  'Tigbao, Zamboanga del Sur': 'Dumalinao',
  'Valderrama, Antique': 'Bugasong'
}
