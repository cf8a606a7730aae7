import type { shell as en } from "../en/shell";

export const shell: typeof en = {
  appName: "Rainpot",
  pageTitle: "{{title}} · Rainpot",
  back: "Zurück",
  goHome: "Zu meinen Pools",
  openMenu: "Menü öffnen",
  openMenuWithNews: "Menü öffnen, {{count}} neu",
  closeMenu: "Menü schließen",
  menu: {
    MyPools: "Meine Pools",
    JuryDuty: "Jury",
    Activity: "Aktivität",
    MyMoney: "Mein Geld",
    Profile: "Profil",
    HowItWorks: "So funktioniert’s",
    withCount: "{{name}}, {{count}} neu",
  },
  poolTabs: {
    pool: "Pool",
    Overview: "Übersicht",
    Members: "Mitglieder",
    Discussion: "Diskussion",
  },
  connection: {
    offline: "Du bist offline. Du kannst lesen, aber nichts ändern.",
    neededToSignIn: "Du bist offline. Anmelden und Registrieren geht nur mit Verbindung.",
    noReply: "Der Server hat nicht geantwortet. Prüfe deine Verbindung und versuche es erneut.",
  },
  update: {
    ready: "Eine neue Version von Rainpot ist bereit.",
    apply: "Aktualisieren",
    later: "Später",
  },
  notFound: {
    title: "Seite nicht gefunden",
    text: "Der Link ist vielleicht unvollständig oder veraltet.",
  },
  crash: {
    title: "Etwas ist schief\u00ADgegangen",
    text: "Rainpot konnte diese Seite nicht anzeigen. Deine Pools und dein Geld sind nicht betroffen.",
    restart: "Zurück zum Start",
  },
  legal: { imprint: "Impressum", privacy: "Datenschutz", terms: "Nutzungs\u00ADbedingungen" },
};
