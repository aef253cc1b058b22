import type {Priority} from '@servitakt/domain';
import type {ContactName} from './customers';
import type {PastTime} from './DemoClock';
import type {StaffKey} from './logins';

/** What happens after the triage: a status change, the assignee's note, or the requester's mail. */
export type TicketStep =
  | {statusId: 'inProgress' | 'waiting' | 'closed'}
  | {note: string}
  | {answer: string}
  | {reply: string};

export interface TicketScenario {
  createdAt: PastTime;
  source: 'manual' | 'mail';
  /** A contact, or the address of an unknown sender. */
  requester: ContactName | {name: string; address: string};
  title: string;
  text: string;
  attachmentName?: string;
  priority: Priority;
  assignee?: StaffKey;
  /** From this ticket on, mail tickets are dispatched. */
  startsDispatch?: boolean;
  steps?: TicketStep[];
}

const START = {statusId: 'inProgress'} as const;
const WAIT = {statusId: 'waiting'} as const;
const CLOSE = {statusId: 'closed'} as const;

/** In order of creation, so the ticket number is the index plus 1. */
export const TICKET_SCENARIOS: TicketScenario[] = [
  {
    createdAt: {weekdaysAgo: 10, hour: 8, minute: 40},
    source: 'manual',
    requester: 'Birgit Lindemann',
    title: 'DATEV-Update auf dem Terminalserver einspielen',
    text: 'Das Update soll außerhalb der Bürozeiten laufen. Vorher einen Snapshot anlegen.',
    priority: 'normal',
    assignee: 'technician',
    steps: [
      START,
      {
        note: 'Update eingespielt, alle Arbeitsplätze getestet. Snapshot wieder entfernt.',
      },
      CLOSE,
    ],
  },
  {
    createdAt: {weekdaysAgo: 10, hour: 13, minute: 15},
    source: 'mail',
    requester: 'Felix Wagner',
    title: 'Gäste-WLAN im zweiten Stock sehr langsam',
    text: 'Guten Tag,\n\nmehrere Gäste der Zimmer 201 bis 214 melden, dass das WLAN kaum nutzbar ist.\n\nViele Grüße\nFelix Wagner',
    priority: 'high',
    assignee: 'technician',
    steps: [
      START,
      {
        note: 'Access Point im Flur lief nur mit 100 Mbit/s. Patchkabel getauscht.',
      },
      CLOSE,
    ],
  },
  {
    createdAt: {weekdaysAgo: 9, hour: 9, minute: 5},
    source: 'manual',
    requester: 'Katrin Möller',
    title: 'Passwort für das Händlerportal zurücksetzen',
    text: 'Frau Möller hat sich nach dem Urlaub ausgesperrt.',
    priority: 'low',
    assignee: 'secondTechnician',
    steps: [START, CLOSE],
  },
  {
    createdAt: {weekdaysAgo: 8, hour: 10, minute: 30},
    source: 'manual',
    requester: 'Olaf Jansen',
    title: 'Datensicherung bricht nachts ab',
    text: 'Der Sicherungsauftrag für SRV-ELBE-01 endet seit zwei Nächten mit einem Fehler.',
    priority: 'critical',
    assignee: 'technician',
    steps: [
      START,
      {
        note: 'Das NAS war voll. Aufbewahrung auf 30 Tage gesetzt, Testwiederherstellung erfolgreich.',
      },
      CLOSE,
    ],
  },
  {
    createdAt: {weekdaysAgo: 8, hour: 14, minute: 20},
    source: 'manual',
    requester: 'Henning Voß',
    title: 'Angebot für neuen CAD-Arbeitsplatz',
    text: 'Gewünscht sind eine Workstation und zwei 27-Zoll-Monitore.',
    priority: 'low',
    assignee: 'manager',
    steps: [
      START,
      {note: 'Angebot ist verschickt. Herr Voß entscheidet bis Monatsende.'},
      WAIT,
    ],
  },
  {
    createdAt: {weekdaysAgo: 7, hour: 8, minute: 10},
    source: 'mail',
    requester: 'Nina Schröder',
    title: 'Kartenterminal an der Anmeldung ohne Verbindung',
    text: 'Hallo,\n\nwir können seit heute früh keine Gesundheitskarten einlesen.\n\nNina Schröder',
    priority: 'critical',
    assignee: 'secondTechnician',
    steps: [
      START,
      {note: 'Konnektor neu gestartet und Terminal neu gekoppelt.'},
      {reply: 'Vielen Dank, es läuft wieder alles.'},
      CLOSE,
    ],
  },
  {
    createdAt: {weekdaysAgo: 6, hour: 11, minute: 0},
    source: 'manual',
    requester: 'Dr. Thomas Berger',
    title: 'VPN-Zugang für das Homeoffice einrichten',
    text: 'Zugang für das neue Notebook, mit zweitem Faktor.',
    priority: 'normal',
    assignee: 'technician',
    steps: [
      START,
      {note: 'Client installiert, Anmeldung gemeinsam getestet.'},
      CLOSE,
    ],
  },
  {
    createdAt: {weekdaysAgo: 6, hour: 15, minute: 10},
    source: 'mail',
    requester: 'Dr. Leyla Aydin',
    title: 'Neuer Arbeitsplatz für Behandlungsraum 3',
    text: 'Guten Tag,\n\nnächsten Monat fängt eine neue Kollegin an. Sie braucht einen PC mit Praxissoftware und ein eigenes Postfach.\n\nFreundliche Grüße\nLeyla Aydin',
    priority: 'normal',
    assignee: 'technician',
    steps: [
      START,
      {
        note: 'PC ist bestellt. Name der Kollegin und Wunschtermin sind angefragt.',
      },
      WAIT,
    ],
  },
  {
    createdAt: {weekdaysAgo: 5, hour: 9, minute: 45},
    source: 'manual',
    requester: 'Olaf Jansen',
    title: 'Microsoft-365-Lizenzen verlängern',
    text: '24 Lizenzen laufen zum Quartalsende aus. Bedarf vorher mit Herrn Jansen abstimmen.',
    priority: 'low',
    assignee: 'secondTechnician',
  },
  {
    createdAt: {weekdaysAgo: 4, hour: 10, minute: 15},
    source: 'manual',
    requester: 'Uwe Brandt',
    title: 'Switch in der Werkstatt tauschen',
    text: 'Drei Ports sind ausgefallen, der Lüfter ist laut. Ersatzgerät liegt im Lager.',
    priority: 'high',
    assignee: 'technician',
    steps: [
      START,
      {
        note: 'Konfiguration gesichert und auf das neue Gerät übertragen. Einbau vor Ort steht noch aus.',
      },
    ],
  },
  {
    createdAt: {weekdaysAgo: 4, hour: 14, minute: 0},
    source: 'mail',
    requester: 'Birgit Lindemann',
    title: 'Verdächtige Mail mit Rechnung erhalten',
    text: 'Guten Tag,\n\neine Mitarbeiterin hat eine angebliche Rechnung bekommen und den Link angeklickt. Müssen wir etwas tun?\n\nBirgit Lindemann',
    priority: 'high',
    assignee: 'secondTechnician',
    steps: [
      START,
      {
        note: 'Passwort geändert, Sitzungen beendet, keine fremden Anmeldungen im Protokoll.',
      },
      CLOSE,
    ],
  },
  {
    createdAt: {weekdaysAgo: 3, hour: 9, minute: 20},
    source: 'mail',
    requester: 'Petra Hansen',
    title: 'Drucker im Sekretariat zieht kein Papier ein',
    text: 'Guten Tag,\n\nder Drucker im Sekretariat meldet bei Fach 2 ständig Papierstau, obwohl nichts feststeckt.\n\nFreundliche Grüße\nPetra Hansen',
    priority: 'normal',
    assignee: 'secondTechnician',
    steps: [
      START,
      {
        note: 'Vermutlich die Einzugsrolle. Frau Hansen startet das Gerät erst einmal neu.',
      },
      {
        answer:
          'Guten Tag Frau Hansen,\n\nbitte trennen Sie das Gerät kurz vom Strom.',
      },
      {
        reply:
          'Nach dem Neustart ist es leider unverändert. Fach 1 funktioniert.\n\n> Bitte trennen Sie das Gerät kurz vom Strom.',
      },
    ],
  },
  {
    createdAt: {weekdaysAgo: 3, hour: 13, minute: 40},
    source: 'manual',
    requester: 'Mira Kowalski',
    title: 'WLAN im Lager ausleuchten',
    text: 'Die Handscanner verlieren in den Gängen 7 bis 9 die Verbindung.',
    priority: 'normal',
    assignee: 'technician',
  },
  {
    createdAt: {weekdaysAgo: 2, hour: 8, minute: 50},
    source: 'manual',
    requester: 'Felix Wagner',
    title: 'Telefonanlage: Nachtansage ändern',
    text: 'Die Ansage ab 22 Uhr nennt noch die alte Notfallnummer.',
    priority: 'low',
    assignee: 'secondTechnician',
    steps: [START, {note: 'Der neue Ansagetext fehlt noch.'}, WAIT],
  },
  {
    createdAt: {weekdaysAgo: 2, hour: 11, minute: 25},
    source: 'manual',
    requester: 'Birgit Lindemann',
    title: 'Terminalserver am Vormittag sehr träge',
    text: 'Zwischen 9 und 11 Uhr dauert das Öffnen von Mandanten über eine Minute.',
    priority: 'high',
    assignee: 'technician',
    steps: [
      START,
      {
        note: 'Der Virenscan läuft zur selben Zeit. Auf 20 Uhr verlegt, morgen erneut messen.',
      },
    ],
  },
  {
    createdAt: {weekdaysAgo: 1, hour: 10, minute: 5},
    source: 'manual',
    requester: 'Henning Voß',
    title: 'Firmware der Firewall aktualisieren',
    text: 'Sicherheitsupdate des Herstellers. Wartungsfenster ab 17 Uhr.',
    priority: 'normal',
    assignee: 'technician',
  },
  {
    createdAt: {weekdaysAgo: 1, hour: 15, minute: 30},
    source: 'mail',
    requester: 'Katrin Möller',
    title: 'Drucker im Empfang druckt Streifen',
    text: 'Moin,\n\nauf allen Ausdrucken sind graue Streifen. So können wir keine Kaufverträge herausgeben.\n\nKatrin Möller',
    priority: 'high',
    assignee: 'secondTechnician',
  },
  {
    createdAt: {minutesAgo: 185},
    source: 'mail',
    requester: 'Petra Hansen',
    title: 'VPN-Tunnel zur Filiale fällt aus',
    text: 'Seit heute früh bricht die Verbindung zur Filiale alle paar Minuten ab.',
    attachmentName: 'vpn-protokoll.txt',
    priority: 'critical',
    assignee: 'technician',
    steps: [START, {note: 'Zertifikat abgelaufen, neues ist beantragt.'}],
  },
  {
    createdAt: {minutesAgo: 70},
    source: 'mail',
    requester: {
      name: 'Svenja Albers',
      address: 'info@baeckerei-albers.example',
    },
    title: 'Anfrage: IT-Betreuung für unsere Bäckerei',
    text: 'Guten Tag,\n\nwir suchen für drei Filialen einen neuen IT-Dienstleister. Können Sie uns diese Woche zurückrufen?\n\nMit freundlichen Grüßen\nSvenja Albers',
    priority: 'normal',
  },
  {
    createdAt: {minutesAgo: 25},
    startsDispatch: true,
    source: 'mail',
    requester: 'Nina Schröder',
    title: 'Outlook startet nicht',
    text: 'Hallo,\n\nam zweiten Platz der Anmeldung bleibt Outlook bei „Profil wird geladen“ stehen.\n\nNina Schröder',
    priority: 'normal',
  },
];
