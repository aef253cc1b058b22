interface MailPreset {
  label: string;
  from: string;
  subject: string;
  text: string;
  isAutomatic?: boolean;
}

/** One mail for each routing rule, written for the demo company. */
export const MAIL_PRESETS: MailPreset[] = [
  {
    label: 'New request',
    from: 'Mira Kowalski <disposition@spedition-elbe.example>',
    subject: 'Tourenplanung lässt sich nicht öffnen',
    text: 'Moin,\n\nseit eben meldet die Tourenplanung „Datenbank nicht erreichbar“. Die Fahrer warten.\n\nMira Kowalski',
  },
  {
    label: 'Reply to #12',
    from: 'Petra Hansen <empfang@kanzlei-berger.example>',
    subject: 'AW: [#12] Drucker im Sekretariat',
    text: 'Jetzt streikt auch Fach 1.\n\n> Bitte trennen Sie das Gerät kurz vom Strom.',
  },
  {
    label: 'Reopen #7',
    from: 'Dr. Thomas Berger <t.berger@kanzlei-berger.example>',
    subject: 'AW: [#7] VPN-Zugang',
    text: 'Guten Tag,\n\nseit gestern bricht die Verbindung wieder ab.\n\nThomas Berger',
  },
  {
    label: 'Unknown sender',
    from: 'Lars Thiele <l.thiele@architekten-thiele.example>',
    subject: 'Umzug unseres Büros im Frühjahr',
    text: 'Guten Tag,\n\nwir ziehen mit zwölf Arbeitsplätzen um und brauchen ein neues Netzwerk.\n\nLars Thiele',
  },
  {
    label: 'Monitoring alert',
    from: 'monitoring@autohaus-nord.example',
    subject: 'KRITISCH: SRV-DATEI01 Laufwerk D: 97 % belegt',
    text: 'Host: SRV-DATEI01\nDienst: Laufwerk D:\nStatus: KRITISCH',
    isAutomatic: true,
  },
];
