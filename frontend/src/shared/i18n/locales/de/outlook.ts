import type { outlook as en } from "../en/outlook";

export const outlook: typeof en = {
  title: "Ausblick",
  titleAtStart: "Ausblick mit {{size, number}} Mitgliedern",
  verdict: {
    years: "In {{odds}} solchen Jahren wird jeder Schadenfall voll bezahlt.",
    periods: "In {{odds}} solchen Laufzeiten wird jeder Schadenfall voll bezahlt.",
  },
  odds: {
    about: "etwa {{cases}} von 100",
    above: "mehr als {{cases}} von 100",
    below: "weniger als {{cases}} von 100",
  },
  bySize: {
    members: "{{size, number}} Mitglieder",
    description:
      "Diagramm der Chance, dass jeder Schadenfall voll bezahlt wird, von {{smallest, number}} bis {{largest, number}} Mitgliedern. Die wichtigsten Zahlen folgen.",
    caption:
      "Diese Chance je nach Größe des Pools; der Punkt steht für {{size, number}} Mitglieder. Sie springt, sobald der Topf für einen Verlust mehr reicht, und sinkt dazwischen etwas.",
  },
  bands: {
    axis: "% des heutigen Topfs",
    beyond: "Mehr",
    cases: { about: "{{cases}}", above: ">{{cases}}", below: "<{{cases}}" },
    description:
      "Diagramm, wie viel Prozent des Topfs Schadenfälle noch brauchen könnten. {{figures}}.",
    caption:
      "In so vielen von 100 Verläufen kosten Schadenfälle noch diesen Anteil. In der letzten Säule reicht der Topf nicht.",
  },
  surplus: "Überschuss bei dieser Größe",
  refund: {
    likely: "Deine Rückzahlung, etwa",
    mostly: "Übliche Spanne",
    range: "{{low, money}} bis {{high, money}}",
  },
  assumptions: {
    title: "Was dabei angenommen wird",
    lossRate:
      "{{lossRate, percent}} solcher Gegenstände gehen im Jahr verloren. Das ist geschätzt und kann bei euch anders sein.",
    totalLoss:
      "Jeder Schaden zählt als Totalverlust und kostet {{payoutPercent}} % des restlichen Schutzes. Reparaturen kosten weniger, was euch zugutekommt.",
    atStart:
      "Wer noch nicht bezahlt hat, bringt einen Gegenstand mit: im Durchschnittswert der bisher bezahlten oder, solange es keine gibt, im Höchstwert.",
    running:
      "Es zählt nur die restliche Laufzeit. Offene Schadenfälle gelten als anerkannt; noch nicht gemeldete zählen nicht.",
    surplus:
      "Der Überschuss ist der Durchschnitt aller Verläufe. Die Rückzahlung ist die des mittleren, und 8 von 10 liegen in der üblichen Spanne.",
    independence:
      "Schäden gelten als voneinander unabhängig. Ein Ereignis, das viele trifft, etwa ein Einbruch im Vereinsheim, steckt nicht in diesen Zahlen und könnte den Topf leeren.",
  },
};
