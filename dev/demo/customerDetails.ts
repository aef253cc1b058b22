import type {CustomerFields, Site} from '@servitakt/domain';

function buildSite(
  street: string,
  postalCode: string,
  city: string,
  fields: Partial<Site> = {},
): Site {
  return {
    id: 'main',
    name: null,
    street,
    postalCode,
    city,
    accessNotes: '',
    ...fields,
  };
}

/** The demo customers' addresses and further data, by customer name. */
export const CUSTOMER_DETAILS: Record<string, Partial<CustomerFields>> = {
  'Kanzlei Berger': {
    vatId: 'DE123456789',
    additionalPhones: [{label: 'Notfall', phone: '040 66969 199'}],
    sites: [
      buildSite('Neuer Wall 42', '20354', 'Hamburg', {
        name: 'Kanzlei',
        accessNotes:
          '3. Stock. Den Schlüssel zum Serverraum hat Frau Hansen am Empfang.',
      }),
      buildSite('Am Sande 12', '21335', 'Lüneburg', {
        id: 'branch',
        name: 'Filiale Lüneburg',
        accessNotes: 'Nur Dienstag und Donnerstag besetzt. Parken im Hof.',
      }),
    ],
  },
  'Autohaus Nord': {
    sites: [buildSite('Ulzburger Straße 210', '22846', 'Norderstedt')],
  },
  'Spedition Elbe': {
    sites: [
      buildSite('Dradenaustraße 18', '21129', 'Hamburg', {
        accessNotes: 'An Tor 2 anmelden. Auf dem Hof gilt Warnwestenpflicht.',
      }),
    ],
  },
  'Praxis am Markt': {
    sites: [buildSite('Rathausplatz 5', '22926', 'Ahrensburg')],
  },
  'Steuerbüro Lindemann & Partner': {
    sites: [buildSite('Dingstätte 27', '25421', 'Pinneberg')],
  },
  'Hotel Alsterblick': {
    sites: [buildSite('Schwanenwik 33', '22087', 'Hamburg')],
  },
  'Tischlerei Voß': {
    sites: [buildSite('Industriestraße 9', '22880', 'Wedel')],
  },
  'Hanse IT-Distribution': {
    sites: [buildSite('Konsul-Smidt-Straße 8', '28217', 'Bremen')],
  },
};
