export default {
  general: {
    back: 'Zurück',
    close: 'Schließen',
    cancel: 'Abbrechen',
    done: 'Fertig',
    save: 'Speichern',
    delete: 'Löschen',
    undo: 'Rückgängig',
    retry: 'Erneut versuchen',
    continue: 'Weiter',
    openSystemSettings: 'Einstellungen öffnen',
    kWhPerYear: 'kWh/Jahr',
    tilt: 'Neigung',
    facing: 'Ausrichtung',
    elevation: 'Höhe',
    azimuth: 'Azimut',
    money: '%{amount}\u00a0%{symbol}',
    moneyWithLetters: '%{amount}\u00a0%{symbol}',
    percent: '%{value}\u00a0%',
    hours: '%{hours}\u00a0h',
    minutes: '%{minutes}\u00a0min',
    timeZone: 'Zeit in %{city} (%{offset})',
    compassPoints: ['N', 'NO', 'O', 'SO', 'S', 'SW', 'W', 'NW'],
    fieldError: {
      required: 'Bitte ausfüllen.',
      tooLong: 'Höchstens %{maxLength} Zeichen.',
      notNumber: 'Geben Sie eine Zahl ein, z.\u00a0B. %{example}.',
      tooSmall: 'Geben Sie mindestens %{min} ein.',
      tooLarge: 'Geben Sie höchstens %{max} ein.',
    },
    saveFailed: {
      title: 'Letzte Änderungen nicht gespeichert',
      body: 'Vielleicht ist der Speicher voll. Geben Sie Platz frei und lassen Sie Sunsill geöffnet, dann geht nichts verloren.',
    },
    crash: {
      title: 'Etwas ist schiefgelaufen',
      body: 'Ihre gespeicherten Standorte sind auf diesem Telefon sicher.',
      restart: 'Zu meinen Standorten',
    },
  },
  calendar: {
    months: [
      'Januar',
      'Februar',
      'März',
      'April',
      'Mai',
      'Juni',
      'Juli',
      'August',
      'September',
      'Oktober',
      'November',
      'Dezember',
    ],
    shortMonths: [
      'Jan.',
      'Feb.',
      'März',
      'Apr.',
      'Mai',
      'Juni',
      'Juli',
      'Aug.',
      'Sep.',
      'Okt.',
      'Nov.',
      'Dez.',
    ],
    narrowMonths: ['J', 'F', 'M', 'A', 'M', 'J', 'J', 'A', 'S', 'O', 'N', 'D'],
    inMonth: [
      'im Januar',
      'im Februar',
      'im März',
      'im April',
      'im Mai',
      'im Juni',
      'im Juli',
      'im August',
      'im September',
      'im Oktober',
      'im November',
      'im Dezember',
    ],
    shortWeekdays: ['So', 'Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa'],
    datePatterns: {
      full: '%{day}. %{shortMonth} %{year}',
      weekdayFull: '%{weekday}, %{day}. %{shortMonth} %{year}',
      weekdayDayMonth: '%{weekday}, %{day}. %{shortMonth}',
      dayMonth: '%{day}. %{shortMonth}',
      monthYear: '%{month} %{year}',
    },
    morningTime: '%{time}\u00a0AM',
    afternoonTime: '%{time}\u00a0PM',
  },
  sites: {
    loading: 'Standorte werden geladen',
    newScan: 'Neuer Scan',
    empty: {
      title: 'Noch keine Standorte – starten Sie einen Scan',
      body: 'Stellen Sie sich an den Platz für Modul oder Pflanze, richten Sie die Kamera zum Himmel und drehen Sie sich einmal.',
    },
    yield: '%{energy} kWh pro Jahr',
    yieldUpperBound: 'bis zu %{energy} kWh pro Jahr',
    locked: 'Gesperrt',
    moreActions: 'Umbenennen, duplizieren oder löschen',
    name: 'Name des Standorts',
    rename: 'Umbenennen',
    duplicate: 'Duplizieren',
    copyName: 'Kopie von %{name}',
    duplicateFailed: 'Der Standort konnte nicht kopiert werden. Vielleicht ist der Speicher voll.',
    deletePrompt: {
      title: '„%{name}“ löschen?',
      body: 'Scan, Fotos und Bericht werden von diesem Telefon entfernt. Das lässt sich nicht rückgängig machen.',
    },
    search: {
      label: 'Standorte suchen',
      placeholder: 'Standorte suchen',
      noMatchTitle: 'Kein Standort gefunden',
      noMatchBody: 'Suchen Sie nach einem Teil von Name, Kunde, Adresse oder Notizen.',
    },
    lockWarning: {
      title: 'Ein älterer Standort wird gesperrt',
      body: 'In der Gratisversion bleiben Ihre %{siteCount} neuesten Standorte offen. Ein weiterer sperrt „%{name}“. Der Standort bleibt auf diesem Telefon und wird mit Pro oder durch Löschen eines neueren wieder entsperrt.',
      scan: 'Trotzdem scannen',
      duplicate: 'Trotzdem duplizieren',
    },
    draft: {
      title: 'Ein Scan ist noch nicht fertig',
      body: 'Alles, was Sie erfasst haben, ist noch da.',
      resume: 'Scan fortsetzen',
      replaceBody:
        'Ein neuer Scan verwirft die Horizontlinie und die Fotos des angefangenen Scans.',
      replace: 'Verwerfen und neu starten',
    },
    unreadable: {
      title: {
        one: '%{count} Standort ist nicht lesbar',
        other: '%{count} Standorte sind nicht lesbar',
      },
      body: 'Es wurde nichts gelöscht. Ihre anderen Standorte sind nicht betroffen.',
      action: 'Was kann ich tun?',
      advice:
        'Ein Update von Sunsill oder ein Backup kann die Daten zurückbringen. Wenn Sie sie nicht mehr brauchen, können Sie sie endgültig löschen.',
      restore: 'Backup wiederherstellen',
      delete: 'Unlesbare Daten löschen',
      deleteFailed: 'Löschen fehlgeschlagen. Versuchen Sie es erneut.',
    },
    ad: { label: 'Anzeige', text: 'Alle Standorte mit Sunsill Pro' },
  },
  firstLaunch: {
    tagline: 'Sehen, was die Sonne bringt. Überall.',
    features: {
      paths: { title: 'Sonnen- und Mondbahn', body: 'Live im Kamerabild, für jedes Datum' },
      yield: { title: 'Ertrag und Sonnenstunden', body: 'Mit der echten Verschattung vor Ort' },
      offline: {
        title: 'Offline und privat',
        body: 'Kein Konto, Ihre Standorte bleiben auf diesem Telefon',
      },
    },
    start: 'Los geht’s',
    location: {
      title: 'Wo ist Ihr Himmel?',
      body: 'Die Sonnenbahn hängt davon ab, wo Sie stehen. Sunsill nutzt Ihre Position nur, während Sie die App verwenden, und sie bleibt auf diesem Telefon.',
      deniedTitle: 'Die Ortung ist aus',
      deniedBody:
        'Sunsill funktioniert trotzdem: Koordinaten können Sie eintippen oder einfügen. Die Ortung lässt sich jederzeit in den Telefoneinstellungen erlauben.',
    },
    camera: {
      title: 'Die Sonnenbahn sehen',
      body: 'Die Kamera zeigt die Bahnen am echten Himmel und erfasst Bäume und Gebäude, die Schatten werfen. Die Bilder bleiben auf diesem Telefon.',
      deniedTitle: 'Die Kamera ist aus',
      deniedBody:
        'Sunsill funktioniert trotzdem: Sie zeichnen die Horizontlinie in eine Himmelskarte. Die Kamera lässt sich jederzeit in den Telefoneinstellungen erlauben.',
    },
  },
  settings: {
    title: 'Einstellungen',
    pro: {
      offer: 'Beliebig viele Standorte, keine Werbung, einmal zahlen',
      active: 'Aktiv. Vielen Dank!',
    },
    newSites: 'Vorgaben für neue Standorte',
    defaultKWp: 'Leistung',
    defaultPrice: 'Preis pro kWh',
    units: 'Einheiten',
    currency: 'Währungssymbol',
    energyUnit:
      'Energie wird in kWh angezeigt. Das Symbol gilt für alle Standorte; Beträge werden nicht umgerechnet.',
    general: 'Allgemein',
    language: { title: 'Sprache', device: 'Systemsprache' },
    company: {
      title: 'Firmendaten',
      subtitle: 'Erscheinen auf Ihren Berichten',
      name: 'Firmenname',
      contact: 'Kontaktdaten',
      hint: 'Zum Beispiel Telefonnummer, E-Mail-Adresse und Website. Name und Kontaktdaten stehen oben auf jedem exportierten PDF und Bild.',
    },
    backup: 'Sichern und wiederherstellen',
    statistics: {
      title: 'Anonyme Statistiken teilen',
      subtitle: 'Nutzungszahlen und Absturzberichte. Nie Ihre Position, Fotos oder Scans.',
    },
    privacy: {
      title: 'Datenschutz',
      deviceTitle: 'Ihre Standorte bleiben auf diesem Telefon',
      deviceBody:
        'Scans, Fotos und Positionen werden nie hochgeladen, und es gibt kein Konto. Die Daten verlassen das Telefon nur, wenn Sie selbst einen Bericht oder ein Backup teilen.',
      backupTitle: 'Kein Cloud-Backup',
      backupBody:
        'Die Daten von Sunsill sind nicht in iCloud- und Android-Backups enthalten. Mit „Sichern und wiederherstellen“ übertragen Sie Ihre Standorte auf ein neues Telefon.',
      statisticsTitle: 'Was die Statistiken enthalten',
      statisticsBody:
        'Genutzte Ansichten und Funktionen, die App-Version und die Art des Betriebssystems. Nach einem Absturz den Namen des Fehlers und die Stelle in der App. Nichts davon identifiziert Sie oder Ihr Telefon.',
      adsTitle: 'Kein Tracking',
      adsBody:
        'Die einzige Werbung ist die von Sunsill für Pro. Kein Werbeunternehmen erhält Daten.',
    },
    about: {
      title: 'Über Sunsill',
      version: 'Version %{version}',
      estimates:
        'Erträge sind Schätzungen für die Planung, keine Garantie. Schauen Sie nie direkt in die Sonne.',
      data: 'Daten',
      climate: 'Klima',
      magneticField: 'Geografisch Nord',
      magneticFieldCredit: 'World Magnetic Model von NOAA und British Geological Survey',
      timeZones: 'Zeitzonen',
      timeZonesCredit:
        'IANA-Zeitzonendatenbank. Grenzen von Timezone Boundary Builder, © OpenStreetMap-Mitwirkende (ODbL)',
      licenses: 'Open-Source-Lizenzen',
    },
  },
  sky: {
    summary:
      'Himmelskarte mit den Sonnenbahnen. %{coverage} der Horizontlinie sind erfasst, ihr höchster Punkt liegt bei %{elevation}.',
    legend: {
      today: 'Heute',
      june: 'Juni',
      december: 'Dezember',
      blocked: 'Verschattet',
      unknown: 'Nicht erfasst',
      overhang: 'Überhang',
      deciduous: 'Im Winter kahl',
    },
  },
  upgrade: {
    title: 'Sunsill Pro',
    tagline: 'Alle Standorte offen. Einmal zahlen.',
    lockedSites: {
      one: 'Pro öffnet %{count} gesperrten Standort wieder.',
      other: 'Pro öffnet Ihre %{count} gesperrten Standorte wieder.',
    },
    benefits: {
      sites: {
        title: 'Beliebig viele Standorte',
        body: 'Alle öffnen, nicht nur die neuesten %{siteCount}.',
      },
      ads: { title: 'Keine Werbung', body: 'Nichts lenkt von Ihren Standorten ab.' },
      once: { title: 'Für immer', body: 'Eine Zahlung, kein Abo.' },
    },
    loadingPrice: 'Preis wird geladen…',
    buy: 'Kaufen für %{price}',
    buying: 'Warten auf den Store…',
    unavailable: {
      title: 'Der Store ist nicht erreichbar',
      body: 'Prüfen Sie die Verbindung und versuchen Sie es erneut. Alles andere in Sunsill funktioniert weiter.',
    },
    outcome: {
      cancelled: { title: 'Kauf abgebrochen', body: 'Es wurde nichts abgebucht.' },
      pending: {
        title: 'Ihre Zahlung wartet auf Freigabe',
        body: 'Tippen Sie nach der Freigabe erneut auf „Kaufen“, um Pro freizuschalten. Sie zahlen nur einmal.',
      },
      failed: {
        title: 'Der Kauf ist fehlgeschlagen',
        body: 'Prüfen Sie die Verbindung und versuchen Sie es erneut. Der Store berechnet Pro nie doppelt.',
      },
    },
    restore: {
      title: 'Mit Belegcode wiederherstellen',
      code: 'Belegcode',
      hint: 'Sie finden ihn unter „Sunsill Pro“ auf dem Telefon, auf dem Sie Pro gekauft haben.',
      submit: 'Pro wiederherstellen',
      invalid: 'Dieser Code passt zu keinem Kauf. Prüfen Sie ihn und versuchen Sie es erneut.',
      failed:
        'Der Store konnte den Code nicht prüfen. Kontrollieren Sie die Verbindung und versuchen Sie es erneut.',
    },
    active: {
      title: 'Pro ist aktiv',
      body: 'Vielen Dank. Alle Ihre Standorte sind offen, und die Werbung ist weg.',
      code: 'Ihr Belegcode',
      codeHint: 'Bewahren Sie ihn gut auf. Er stellt Pro auf einem neuen Telefon wieder her.',
      copy: 'Code kopieren',
      copied: 'Kopiert',
    },
  },
  backup: {
    title: 'Backup',
    intro:
      'Ihre Standorte liegen nur auf diesem Telefon, nicht in dessen Cloud-Backup. Eine Backup-Datei sichert sie und bringt sie auf ein neues Telefon.',
    siteCount: { one: '%{count} Standort', other: '%{count} Standorte' },
    photoCount: { one: '%{count} Foto', other: '%{count} Fotos' },
    keepOpen: 'Lassen Sie diese Ansicht bis zum Ende geöffnet.',
    sizeLimit:
      'Ein Backup kann bis zu %{limit}\u00a0GB groß sein. Es enthält die genaue Position jedes Standorts, teilen Sie es also mit Bedacht.',
    create: {
      title: 'Sichern',
      body: 'Eine Datei mit allen Standorten und Fotos, auch den gesperrten.',
      emptyBody: 'Noch gibt es nichts zu sichern. Scannen Sie zuerst einen Standort.',
      action: 'Backup erstellen',
      running: 'Backup wird erstellt…',
      doneTitle: 'Ihr Backup ist fertig (%{size}\u00a0MB)',
      doneBody: 'Speichern Sie die Datei außerhalb dieses Telefons.',
      shareAgain: 'Datei erneut teilen',
      errorTitle: 'Kein Backup erstellt',
      errors: {
        cancelled: 'Sie haben das Backup abgebrochen.',
        tooLarge:
          'Ihre Standorte brauchen mehr als %{limit}\u00a0GB. Löschen Sie einige Fotos oder Standorte und versuchen Sie es erneut.',
        failed:
          'Vielleicht ist der Speicher voll. Geben Sie Platz frei und versuchen Sie es erneut.',
      },
      shareFailed: 'Das Teilen-Menü ließ sich nicht öffnen. Versuchen Sie es erneut.',
    },
    restore: {
      title: 'Wiederherstellen',
      body: 'Fügt die Standorte aus einer Backup-Datei hinzu. Ist ein Standort auf diesem Telefon neuer, bleibt er unverändert.',
      action: 'Backup-Datei wählen',
      running: 'Standorte werden wiederhergestellt…',
      doneTitle: 'Backup wiederhergestellt',
      added: { one: '%{count} Standort hinzugefügt', other: '%{count} Standorte hinzugefügt' },
      updated: { one: '%{count} Standort aktualisiert', other: '%{count} Standorte aktualisiert' },
      kept: {
        one: '%{count} Standort war schon aktuell',
        other: '%{count} Standorte waren schon aktuell',
      },
      errorTitle: 'Es wurde nichts geändert',
      errors: {
        cancelled: 'Sie haben die Wiederherstellung abgebrochen.',
        tooLarge: 'Diese Datei ist größer als %{limit}\u00a0GB und daher kein Sunsill-Backup.',
        notBackup:
          'Das ist kein Sunsill-Backup. Wählen Sie die von Sunsill erstellte ZIP-Datei, ohne sie zu entpacken.',
        damaged:
          'Dieses Backup ist beschädigt oder unvollständig. Kopieren oder laden Sie es neu und versuchen Sie es noch einmal.',
        newerFormat:
          'Dieses Backup stammt aus einer neueren Version von Sunsill. Aktualisieren Sie die App und versuchen Sie es erneut.',
        failed:
          'Die Datei ist nicht lesbar oder der Speicher ist voll. Geben Sie Platz frei und versuchen Sie es erneut.',
      },
    },
  },
  scan: {
    siteName: 'Standort %{number}',
    close: 'Scan schließen',
    dismiss: 'Ausblenden',
    overlaySummary:
      'Kamerabild mit der Sonnenbahn für den gewählten Tag, für Juni und für Dezember.',
    readout: {
      sun: 'Sonne: Höhe %{elevation}, Azimut %{azimuth}',
      moon: 'Mond: Höhe %{elevation}, Azimut %{azimuth}',
    },
    markers: {
      todayArc: { rise: 'Aufgang %{time}', peak: 'Mittag %{time}', set: 'Untergang %{time}' },
      juneArc: {
        rise: 'Aufgang Juni %{time}',
        peak: 'Mittag Juni %{time}',
        set: 'Untergang Juni %{time}',
      },
      decemberArc: {
        rise: 'Aufgang Dez. %{time}',
        peak: 'Mittag Dez. %{time}',
        set: 'Untergang Dez. %{time}',
      },
      moonArc: {
        rise: 'Mondaufgang %{time}',
        peak: 'Mond max. %{time}',
        set: 'Mondunterg. %{time}',
      },
    },
    toolbar: {
      mapShade: 'Schatten',
      moon: 'Mond',
      align: 'Abgleich',
      shutter: 'Foto aufnehmen (%{photoCount} von %{maxCount} gemacht)',
    },
    time: { scrubber: 'Uhrzeit', now: 'Jetzt', pickDate: '%{time}, %{date}. Anderes Datum wählen' },
    map: {
      coverage: 'Erfasster Anteil der Sonnenbahn',
      tool: 'Art der Schattenerfassung',
      tools: { automatic: 'Auto', trace: 'Abfahren', edit: 'Ändern' },
      startTracing: 'Abfahren starten',
      pauseTracing: 'Abfahren pausieren',
      traceInstead: 'Selbst abfahren',
      standHere: 'Stellen Sie sich an den Platz für Modul oder Pflanze',
      actions: {
        turnLeft: 'Langsam nach links drehen',
        turnRight: 'Langsam nach rechts drehen',
        tiltUp: 'Telefon nach oben neigen',
        tiltDown: 'Telefon nach unten neigen',
        hold: 'Kurz stillhalten',
      },
      missing: {
        morning: 'Der Morgenhimmel fehlt noch',
        midday: 'Der Mittagshimmel fehlt noch',
        afternoon: 'Der Nachmittagshimmel fehlt noch',
      },
      done: {
        title: 'Die Sonnenbahn ist erfasst',
        body: 'Mit „Ändern“ korrigieren oder auf „Fertig“ tippen',
      },
      rejections: {
        moved: { title: 'Etwas langsamer', body: 'Der Himmel wird bei ruhigem Telefon erfasst' },
        blurred: {
          title: 'Das Bild ist unscharf',
          body: 'Stillhalten und prüfen, ob die Linse sauber ist',
        },
        rolled: {
          title: 'Telefon aufrecht halten',
          body: 'Quer lässt sich der Himmel nicht erfassen',
        },
        tooDark: {
          title: 'Der Himmel ist zu dunkel',
          body: 'Sie können die Horizontlinie selbst abfahren',
        },
        captureFailed: {
          title: 'Die Kamera reagiert nicht',
          body: 'Sie können die Horizontlinie selbst abfahren',
        },
      },
      skyline: {
        trace: {
          title: 'Auf Dach oder Wipfel zielen',
          body: 'Dann zum Abfahren auf den Stift tippen',
        },
        tracing: { title: 'Der Horizontlinie folgen', body: 'Den Kreis auf der Kante halten' },
        edit: {
          title: 'Mit dem Finger zeichnen',
          body: 'Ziehen, um die Linie zu korrigieren',
        },
      },
      overhang: {
        trace: {
          title: 'Auf Überhang-Unterkante zielen',
          body: 'Dann zum Abfahren auf den Stift tippen',
        },
        tracing: {
          title: 'Der Überhangkante folgen',
          body: 'Alles über der Linie zählt als Schatten',
        },
        edit: {
          title: 'Überhang-Unterkante zeichnen',
          body: 'Alles über der Linie zählt als Schatten',
        },
      },
    },
    compass: {
      hint: 'Öffnet die Kompasskorrektur',
      status: {
        aligned: 'Abgeglichen ±%{bound}',
        good: 'Kompass gut ±%{bound}',
        fair: 'Kompass mäßig ±%{bound}',
        poor: 'Kompass grob ±%{bound}',
        unreliable: 'Kompass unsicher',
        unchecked: 'Kompass ungeprüft',
      },
      advice: {
        aligned: 'Die Bahnen passen zum echten Himmel. Gleichen Sie erneut ab, wenn sie abweichen.',
        unaligned:
          'Auch ein guter Kompass kann einige Grad danebenliegen. Ein Abgleich macht das Ergebnis exakt.',
        calibration:
          'Bewegen Sie das Telefon mehrmals in einer Acht, oder gleichen Sie für ein exaktes Ergebnis ab.',
        interference:
          'Metall oder ein Magnet in der Nähe lenkt den Kompass ab. Halten Sie Abstand oder gleichen Sie ab.',
      },
      nudge: 'Bahnen verschieben',
      nudgeLeft: 'Bahnen um 1° nach links verschieben',
      nudgeRight: 'Bahnen um 1° nach rechts verschieben',
      align: 'Mit Sonne oder Mond abgleichen',
    },
    align: {
      warning: 'Nie in die Sonne schauen, nur auf den Bildschirm.',
      sun: {
        title: 'Echte Sonne in den Kreis bringen',
        body: 'Telefon aufrecht und ruhig halten, dann tippen.',
        action: 'Mit Sonne abgleichen',
      },
      moon: {
        title: 'Echten Mond in den Kreis bringen',
        body: 'Telefon aufrecht und ruhig halten, dann tippen.',
        action: 'Mit Mond abgleichen',
      },
      unavailable: {
        title: 'Gerade kein Abgleich möglich',
        body: 'Sonne und Mond stehen unter dem Horizont oder senkrecht über Ihnen.',
        action: 'Von Hand verschieben',
      },
    },
    notices: {
      aligned: {
        title: 'Mit dem Himmel abgeglichen',
        body: 'Der erfasste Schatten wurde mitverschoben.',
      },
      rolled: { title: 'Telefon aufrecht halten', body: 'Dann erneut versuchen.' },
      offTarget: {
        title: 'Das passt nicht zum Himmel',
        body: 'Prüfen Sie, was im Kreis ist und ob Position und Uhrzeit des Telefons stimmen.',
      },
      photoLimit: {
        title: 'Alle %{maxCount} Fotos sind gemacht',
        body: 'Löschen Sie eines, um Platz zu schaffen.',
      },
      photoFailed: {
        title: 'Foto nicht gespeichert',
        body: 'Versuchen Sie es erneut. Klappt es nicht, geben Sie Speicher frei.',
      },
      interference: {
        title: 'Der Kompass ist gestört',
        body: 'Abstand zu Metall und Magneten halten oder auf „Abgleich“ tippen.',
      },
      calibration: {
        title: 'Kompass bitte kalibrieren',
        body: 'Bewegen Sie das Telefon in einer Acht.',
      },
    },
    menu: {
      open: 'Weitere Optionen',
      close: 'Menü schließen',
      nightMode: 'Nachtmodus',
      overhang: { title: 'Überhang erfassen', body: 'Balkon, Traufe oder Vordach über Ihnen' },
      skyline: { title: 'Horizontlinie erfassen', body: 'Bäume, Gebäude und Hügel' },
      clear: 'Erfassten Schatten löschen',
      removePhoto: 'Letztes Foto löschen',
    },
    fallback: {
      reasons: {
        denied: 'Kein Zugriff auf die Kamera.',
        blocked: 'Kein Zugriff auf die Kamera.',
        failed: 'Die Kamera ist nicht gestartet.',
        noMotion: 'Dieses Telefon erkennt nicht, wohin es zeigt, daher gibt es kein Kamerabild.',
      },
      actions: { denied: 'Kamera erlauben', blocked: 'Einstellungen', failed: 'Erneut versuchen' },
      hints: {
        skyline:
          'Zeichnen Sie die Horizontlinie mit dem Finger. Der Rand ist der Horizont, die Mitte senkrecht oben.',
        overhang: 'Zeichnen Sie die Überhangkante mit dem Finger. Die Mitte ist senkrecht oben.',
      },
    },
    otherDraft: {
      title: 'Ein anderer Scan ist noch offen',
      body: 'Schließen Sie ihn zuerst in Ihrer Standortliste ab, oder verwerfen Sie ihn, um diesen Standort zu scannen.',
      discard: 'Verwerfen und scannen',
      keep: 'Zurück',
    },
    leave: {
      title: 'Scan verlassen?',
      body: 'Was Sie erfasst und fotografiert haben, wird erst mit „Fertig“ in einem Standort gespeichert.',
      keepDraft: 'Später fortsetzen',
      discard: 'Scan verwerfen',
      stay: 'Weiter scannen',
    },
  },
  report: {
    tabs: {
      label: 'Teile des Berichts',
      yield: 'Ertrag',
      sunHours: 'Sonnenstunden',
      sky: 'Himmel',
    },
    export: 'Bericht exportieren',
    editSite: 'Name und Position ändern',
    upTo: 'Bis zu',
    perYear: 'pro Jahr',
    likelyRange: 'Erwartet: %{low} bis %{high}',
    clearSkyCaption: 'Bestfall: ganzjährig wolkenlos',
    lostToShade: '%{percent} Verschattungsverlust',
    lostToShadeAtLeast: 'Mind. %{percent} Verschattungsverlust',
    noShadeYet: 'Noch kein Schatten erfasst',
    monthYield: '%{month}: %{energy} kWh, %{percent} Verschattung',
    chartSummary:
      'Ertrag je Monat. Am meisten im %{bestMonth}, %{bestEnergy} kWh. Am wenigsten im %{worstMonth}, %{worstEnergy} kWh.',
    weather: 'Wetter',
    typicalWeather: 'Übliches Wetter',
    clearSky: 'Wolkenlos',
    roofFace: 'Dachfläche',
    faceNumber: 'Fläche %{number}',
    faceYield: '%{energy} kWh pro Jahr von dieser Fläche',
    faceSize: 'Leistung der Fläche',
    systemSize: 'Leistung',
    price: 'Preis pro kWh',
    decrease: '%{label}: ein Grad weniger',
    increase: '%{label}: ein Grad mehr',
    optimum: {
      gap: '%{percent} unter dem Optimum',
      reached: 'Optimal ausgerichtet',
      angles: 'Optimal: Neigung %{tilt}, Ausrichtung\u00a0%{facing}',
      flat: 'Optimal: flach liegend',
      apply: 'Nutzen',
    },
    hoursPerDay: 'Stunden pro Tag %{inMonth}',
    hoursPerMonth: '%{hours} im ganzen Monat',
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
    exposure: { fullSun: 'Vollsonnig', partShade: 'Halbschattig', shade: 'Schattig' },
    light: { sun: 'Direkte Sonne', partial: 'Teils Sonne', shade: 'Schatten' },
    noSunrise: 'Kein Sonnenaufgang',
    gridSummary:
      'Stunden direkter Sonne pro Tag. Am meisten im %{bestMonth}, %{bestHours}. Am wenigsten im %{worstMonth}, %{worstHours}.',
    gridCaption: 'Ortszeit, an einem wolkenlosen Tag',
    photos: {
      title: 'Fotos',
      open: 'Foto %{number}, Richtung %{bearing}',
      missing: 'Foto fehlt',
      emptyTitle: 'Noch keine Fotos',
      emptyBody: 'Beim Scan für das PDF aufnehmen',
    },
    rescan: 'Neu scannen',
    skylineMapped: '%{percent} der Horizontlinie erfasst',
    notice: {
      partlyMapped: 'Schatten teilweise erfasst',
      sunPathMissing: 'Ein Teil des Himmels fehlt',
      nothingScanned: 'Noch ist keine Horizontlinie gescannt, die Werte gelten für freien Himmel.',
      unscannedShare: '%{percent} der Sonnenbahn sind nicht gescannt und zählen als freier Himmel.',
      sunPathScanned: 'Die Sonnenbahn ist größtenteils gescannt. Der übrige Himmel zählt als frei.',
      scanNow: 'Scannen',
    },
    links: {
      roofGroup: 'Ihr Dach',
      roofFaces: 'Dachflächen',
      roofFacesHint: 'Für Module mit verschiedener Ausrichtung',
      measureRoof: 'Dach messen',
      measureRoofHint: 'Telefon auflegen für Neigung und Ausrichtung',
      quote: 'Angebot prüfen',
      quoteHint: 'Ertragsprognose, Kosten und Amortisation',
      detailsGroup: 'Details',
      solarAccess: 'Solarzugang',
      siteDetails: 'Kunde und Notizen',
      whatIf: 'Was wäre, wenn',
      whatIfHint: 'Sehen, was ein Baumschnitt brächte',
      lightTimes: 'Lichtzeiten',
      lightTimesHint: 'Sonnenaufgang, goldene Stunde und Mond',
      shadeGroup: 'Verschattung anpassen',
      skyline: 'Horizontlinie ändern',
      overhang: 'Überhang',
      overhangHint: 'Balkon, Traufe oder Äste über Ihnen',
      trees: 'Laubbäume',
      horizonFiles: 'Horizont-Import und -Export',
      horizonFilesHint: 'Für PVGIS, PV*SOL und PVsyst',
    },
    method: {
      title: 'So wird gerechnet',
      weatherTitle: 'Einstrahlung',
      shadeTitle: 'Verschattung',
      shade:
        'Sunsill folgt der Sonne durch das Jahr und zieht das Licht ab, das Ihre Horizontlinie verdeckt, direktes wie diffuses. Als im Winter kahl markierte Bäume lassen die Hälfte durch. Nicht gescannter Himmel zählt als frei.',
      energyTitle: 'Ertrag',
      energy:
        'Die Einstrahlung auf die Module wird mit der Anlagenleistung multipliziert, abzüglich %{loss} für Wärme, Kabel und Wechselrichter. Schnee und Zusatzverluste teilverschatteter Module sind nicht enthalten.',
      rangeTitle: 'Erwartete Spanne',
      range:
        'Das Wetter schwankt von Jahr zu Jahr und jede Anlage ist anders. Rechnen Sie daher mit %{range} mehr oder weniger. „Wolkenlos“ ist der Bestfall, keine Prognose.',
      valueTitle: 'Wert',
      value:
        'Jede kWh zählt mit Ihrem Preis. Wenn Sie unter „Angebot prüfen“ Ihren Eigenverbrauch angeben, zählt der Rest mit der Einspeisevergütung.',
      sunHoursTitle: 'Sonnenstunden',
      sunHours:
        'Die Zeit, in der die Sonne diesen Platz an einem wolkenlosen Tag erreicht, im Monatsmittel. Auf Pflanzenetiketten heißt vollsonnig 6 Stunden oder mehr, halbschattig 3 bis 6 und schattig weniger als 3.',
    },
  },
  lightTimes: {
    title: 'Lichtzeiten',
    daylightOnDate: 'Tageslicht · %{date}',
    polarDay: 'Sonne geht nicht unter',
    polarNight: 'Sonne geht nicht auf',
    remoteTimeZone: 'Die Zeiten gelten vor Ort. Dort ist es jetzt %{time}.',
    curveSummary: 'Die Sonnenhöhe im Tagesverlauf. Höchststand: %{elevation}.',
    events: {
      blueHour: 'Blaue Stunde',
      goldenHour: 'Goldene Stunde',
      sunrise: 'Sonnenaufgang',
      solarNoon: 'Sonnenhöchststand',
      sunset: 'Sonnenuntergang',
      moonrise: 'Mondaufgang',
      moonset: 'Monduntergang',
    },
    noonElevation: 'Höhe %{elevation}',
    period: {
      range: '%{start} – %{end}',
      until: 'bis %{end}',
      from: 'ab %{start}',
      allDay: 'Ganztägig',
    },
    blocked: { partly: 'Hier Schatten: %{times}', completely: 'Hier keine direkte Sonne' },
    directSun: {
      title: 'Direkte Sonne hier',
      none: 'An diesem Tag kommt hier keine direkte Sonne an.',
      sunlit: 'In der Sonne',
      filtered: 'Durch kahle Bäume',
      filteredTotal: 'Dazu %{duration} durch kahle Bäume.',
      unscanned:
        'Ein Teil der Sonnenbahn dieses Tages ist nicht gescannt und zählt als freier Himmel.',
      notMapped: 'Erfassen Sie den Schatten, um zu sehen, wann die Sonne hier kommt und geht.',
      mapShade: 'Schatten erfassen',
    },
    moon: {
      lit: '%{percent} beleuchtet',
      alwaysUp: 'Mond geht nicht unter',
      alwaysDown: 'Mond geht nicht auf',
      noMoonrise: 'Kein Mondaufgang an diesem Tag',
      noMoonset: 'Kein Monduntergang an diesem Tag',
    },
    moonPhases: {
      newMoon: 'Neumond',
      waxingCrescent: 'Zunehmende Sichel',
      firstQuarter: 'Erstes Viertel',
      waxingGibbous: 'Zunehmender Mond',
      fullMoon: 'Vollmond',
      waningGibbous: 'Abnehmender Mond',
      lastQuarter: 'Letztes Viertel',
      waningCrescent: 'Abnehmende Sichel',
    },
    darkness: { title: 'Astronomische Nacht', none: 'Es wird nicht ganz dunkel' },
    datePicker: {
      title: 'Datum wählen',
      today: 'Heute',
      previousMonth: 'Voriger Monat',
      nextMonth: 'Nächster Monat',
      previousYear: 'Voriges Jahr',
      nextYear: 'Nächstes Jahr',
    },
    today: {
      title: 'Heute · %{name}',
      invitation: 'Sonnenaufgang, goldene Stunde und Mond für jeden Ort',
      startsAt: {
        goldenHour: 'Goldene Stunde in %{duration}',
        blueHour: 'Blaue Stunde in %{duration}',
      },
      endsAt: { goldenHour: 'Goldene Stunde bis %{time}', blueHour: 'Blaue Stunde bis %{time}' },
      continues: { goldenHour: 'Ganztägig goldenes Licht', blueHour: 'Ganztägig blaue Stunde' },
    },
  },
  location: {
    title: 'Position',
    change: 'Position ändern',
    enterCoordinates: 'Koordinaten eingeben',
    allow: 'Ortung erlauben',
    useMyLocation: 'Meine Position nutzen',
    useLastKnown: 'Letzte Position nutzen',
    submit: 'Diese Position nutzen',
    status: {
      finding: {
        title: 'Position wird ermittelt',
        body: 'Die Sonnenbahn hängt davon ab, wo Sie sind. Ihre Position bleibt auf diesem Telefon.',
      },
      unavailable: {
        title: 'Kein Ortungssignal',
        body: 'Prüfen Sie, ob die Ortung an ist, und gehen Sie ins Freie, oder geben Sie die Koordinaten ein.',
      },
      denied: {
        title: 'Ortung nicht erlaubt',
        body: 'Die Sonnenbahn hängt davon ab, wo Sie sind. Erlauben Sie die Ortung oder geben Sie die Koordinaten ein.',
      },
      blocked: {
        title: 'Ortung nicht erlaubt',
        body: 'Erlauben Sie Sunsill die Ortung in den Telefoneinstellungen oder geben Sie die Koordinaten ein.',
      },
    },
    age: {
      minutes: { one: 'vor %{count} Minute', other: 'vor %{count} Minuten' },
      hours: { one: 'vor %{count} Stunde', other: 'vor %{count} Stunden' },
      days: { one: 'vor %{count} Tag', other: 'vor %{count} Tagen' },
    },
    coordinates: 'Breiten- und Längengrad',
    coordinatesHint: 'Eintippen, z.\u00a0B. 48.137, 11.575, oder aus einer Karte einfügen.',
    coordinatesError:
      'Geben Sie einen Breitengrad bis 90 und dann einen Längengrad bis 180 ein, z.\u00a0B. 48.137, 11.575.',
    hemisphere: {
      lat: 'Nördlich oder südlich des Äquators',
      lon: 'Östlich oder westlich von Greenwich',
      north: 'Nord',
      south: 'Süd',
      east: 'Ost',
      west: 'West',
    },
    elevation: 'Höhe über dem Meer (optional)',
    timeZone: 'Zeitzone',
    timeZonePending: 'Ergibt sich aus den Koordinaten',
    timeZoneSearch: 'Stadt suchen',
    timeZoneNoMatch:
      'Kein Treffer. Versuchen Sie den englischen Namen der Hauptstadt oder einer nahen Großstadt.',
  },
  photo: {
    title: 'Foto %{number} von %{total}',
    subtitle: 'Richtung %{bearing} · %{date}',
    description: 'Foto %{number}, Richtung %{bearing}',
    zoomHint: 'Mit zwei Fingern oder Doppeltippen zoomen.',
    select: 'Foto %{number} anzeigen',
    overlay: 'Sonnenbahnen',
    share: 'Teilen',
    fileSuffix: 'Foto %{number}',
    delete: {
      title: 'Dieses Foto löschen?',
      message:
        'Es wird endgültig aus diesem Standort und seinen Exporten entfernt. Die erfasste Horizontlinie bleibt.',
      confirm: 'Foto löschen',
    },
    missing: {
      title: 'Dieses Foto fehlt',
      body: 'Die Datei ist nicht mehr auf diesem Telefon. Löschen Sie das Foto hier und machen Sie beim nächsten Scan ein neues.',
    },
  },
  export: {
    title: 'Export',
    format: 'Format',
    formats: { pdf: 'PDF', png: 'Bild' },
    paper: { a4: 'Zwei Seiten, A4', letter: 'Zwei Seiten, US Letter' },
    imageHint: 'Ein PNG-Bild mit dem ganzen Bericht',
    preview: 'Vorschau des Berichts für %{name}',
    coordinates: 'Genaue Koordinaten zeigen',
    addressHint: 'Die Adresse wird weiterhin gezeigt.',
    company: 'Firmendaten',
    companyHint: 'Stehen oben auf dem Bericht.',
    share: { pdf: 'PDF teilen', png: 'Bild teilen' },
    saveImage: 'In Galerie speichern',
    working: { pdf: 'PDF wird erstellt…', png: 'Bild wird erstellt…' },
    saved: 'In der Galerie gespeichert',
    denied: {
      title: 'Sunsill hat keinen Zugriff auf Ihre Galerie',
      body: 'Erlauben Sie in den Telefoneinstellungen das Hinzufügen von Fotos, oder teilen Sie das Bild.',
    },
    failed: 'Export fehlgeschlagen',
    errors: {
      photos:
        'Eines der Fotos ist nicht lesbar. Versuchen Sie es erneut oder löschen Sie das Foto, das sich nicht öffnet.',
      print:
        'Das PDF konnte nicht erstellt werden. Schließen Sie andere Apps und versuchen Sie es erneut, oder exportieren Sie ein Bild.',
      capture:
        'Das Bild konnte nicht erstellt werden. Schließen Sie andere Apps und versuchen Sie es erneut.',
      storage:
        'Die Datei konnte nicht gespeichert werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
      share: 'Das Teilen-Menü ließ sich nicht öffnen.',
      gallery:
        'Das Bild ließ sich nicht in der Galerie speichern. Geben Sie Speicher frei oder teilen Sie es.',
      unknown: 'Etwas ist schiefgelaufen. Ihr Standort ist unverändert.',
    },
    csv: {
      site: 'Standort',
      month: 'Monat',
      yield: 'Ertrag (kWh)',
      unshadedYield: 'Ertrag ohne Verschattung (kWh)',
      value: 'Wert (%{currency})',
      solarAccess: 'Solarzugang (%)',
      sunHoursPerDay: 'Sonnenstunden pro Tag',
      sunHoursPerMonth: 'Sonnenstunden pro Monat',
      weather: 'Wetter',
      unscannedSunPath: 'Sonnenbahn nicht gescannt (%)',
    },
    document: {
      title: 'Solarbericht',
      customer: 'Kunde',
      address: 'Adresse',
      position: 'Position',
      typicalRange: 'Bei üblichem Wetter etwa %{low} bis %{high}',
      clearSkyRange: 'Bestfall, ganzjährig wolkenlos: %{low} bis %{high}',
      upTo: 'bis zu %{value}',
      yearlyValue: 'Wert pro Jahr',
      systemSize: 'Leistung',
      lostToShade: 'Verschattung',
      monthlyTitle: 'Monatswerte',
      yield: 'Ertrag',
      year: 'Jahr',
      rows: {
        yield: 'Ertrag, kWh',
        shadeLoss: 'Verschattung, kWh',
        solarAccess: 'Solarzugang',
        sunHours: 'Sonnenstd./Tag',
      },
      roofTitle: 'Dach und Module',
      roofFace: 'Dachfläche %{number}',
      total: 'Gesamt',
      atOptimum: 'Die Module stehen hier im besten Winkel: Neigung %{tilt}, Ausrichtung %{facing}.',
      belowOptimum:
        'Die Module liefern %{gap} weniger als im hier besten Winkel: Neigung %{tilt}, Ausrichtung %{facing}.',
      metrics: {
        solarAccess: {
          name: 'Solarzugang',
          meaning:
            'Solarzugang: Anteil der Einstrahlung auf die Module, der nach Verschattung bleibt.',
        },
        tof: {
          name: 'TOF',
          meaning:
            'TOF (Neigungs- und Ausrichtungsfaktor): Einstrahlung in diesem gegenüber dem besten Winkel, unverschattet.',
        },
        tsrf: {
          name: 'TSRF',
          meaning:
            'TSRF (Gesamtanteil am Solarpotenzial): Solarzugang × TOF, also Schatten und Winkel.',
        },
      },
      assumptionsTitle: 'Annahmen',
      lossAssumption:
        'Nach Wärme-, Kabel- und Wechselrichterverlusten liefert die Anlage %{ratio} ihrer Nennleistung.',
      priceAssumption: 'Jede kWh ist %{price} wert.',
      selfUseAssumption:
        '%{selfUse} Eigenverbrauch zu %{price} pro kWh; der Rest wird mit %{exportPrice} vergütet.',
      rangeAssumption:
        'Jahreswerte sind gerundete Schätzungen (voraussichtlich ±%{range}), keine Garantie.',
      skyTitle: 'Himmelskarte',
      skyExplanation:
        'Der ganze Himmel von hier aus: Die Mitte ist senkrecht oben, der Rand der Horizont. Grau sind Bäume, Gebäude und Gelände, die Linien sind Sonnenbahnen. %{coverage} der Horizontlinie sind erfasst.',
      notesTitle: 'Notizen',
      photosTitle: 'Fotos, nummeriert wie in der Karte',
      sunHoursTitle: 'Wann hier die Sonne scheint',
      footer: '%{name} · Erstellt mit Sunsill',
      page: 'Seite %{number} von %{total}',
    },
  },
  horizonFile: {
    title: 'Horizontdateien',
    export: {
      title: 'Horizontlinie exportieren für',
      pvgis: 'Eine Textdatei, die auch zu Forecast.Solar passt.',
      pvsol: 'Eine .hor-Datei zum Import als Horizontlinie.',
      pvsyst: 'Eine CSV-Datei: im Uhrzeigersinn, 0° im Süden.',
      partlyMapped:
        '%{coverage} der Horizontlinie sind erfasst. Der Rest wird als freier Himmel exportiert.',
      skylineOnly: 'Horizontdateien können keinen Überhang und keine Laubbäume abbilden.',
      unscanned: 'Scannen oder importieren Sie zuerst eine Horizontlinie.',
    },
    monthly: {
      title: 'Für die Tabellenkalkulation',
      action: 'Monatswerte',
      hint: 'Ertrag, Wert, Solarzugang und Sonnenstunden als CSV.',
      fileSuffix: 'Monatswerte',
    },
    import: {
      action: 'Horizontdatei importieren',
      hint: 'Aus PVGIS, PV*SOL, PVsyst, SunEye, Stellarium und anderen.',
      previewTitle: 'Horizontlinie prüfen',
      originTitle: 'Wo liegt 0° in dieser Datei?',
      originBody: 'Die Datei gibt das nicht an. Wählen Sie das Bild, das zum Standort passt.',
      origins: { north: '0° ist Norden', south: '0° ist Süden' },
      points: { one: '%{fileName} · %{count} Punkt', other: '%{fileName} · %{count} Punkte' },
      yieldChange: '%{after} kWh pro Jahr mit dieser Horizontlinie, bisher %{before}.',
      replacesAll: 'Das ersetzt die gesamte Horizontlinie des Standorts.',
      replacesPart:
        'Die Datei deckt %{coverage} der Horizontlinie ab. Der Rest bleibt unverändert.',
      confirm: 'Horizontlinie nutzen',
      done: 'Horizontlinie importiert',
      failed: 'Datei nicht importiert',
      chooseAnother: 'Andere Datei wählen',
    },
    errors: {
      tooLarge: 'Sie ist größer als 1 MB, viel zu groß für eine Horizontdatei.',
      notText:
        'Sie ist kein reiner Text. Speichern oder exportieren Sie sie als Text- oder CSV-Datei (UTF-8).',
      noData:
        'Sie enthält keine Horizontlinie. Jede Zeile braucht Richtung und Höhe oder nur eine Höhe.',
      invalidJson: 'Sie ist kein vollständiger PVGIS-Horizont. Laden Sie sie erneut herunter.',
      invalidNumber: 'Zeile %{line}: „%{value}“ ist keine Zahl.',
      missingValue: 'Zeile %{line}: In „%{value}“ fehlt eine Zahl.',
      unexpectedColumns:
        'Zeile %{line}: „%{value}“ enthält zu viele Zahlen. Behalten Sie nur Richtung und Höhe, oder nennen Sie diese Spalten „Azimuth“ und „Elevation“.',
      ambiguousComma:
        'Zeile %{line}: „%{value}“ kann eine Zahl sein oder zwei. Verwenden Sie Dezimalpunkte oder Semikolons zwischen den Spalten.',
      azimuthOutOfRange: 'Zeile %{line}: Die Richtung %{value} liegt über 360°.',
      elevationOutOfRange:
        'Zeile %{line}: Die Höhe %{value} liegt über 90°. In jeder Zeile muss zuerst die Richtung stehen, dann die Höhe.',
      unreadable:
        'Sie ließ sich nicht öffnen. Falls sie in der Cloud liegt, laden Sie sie zuerst herunter.',
    },
  },
  climate: {
    modelledSource:
      'Die Jahreseinstrahlung stammt aus Satellitendaten und Wettermodellen (%{source}); die Monate sind aus der Jahressumme geschätzt.',
    satelliteSource:
      'Die monatliche Einstrahlung stammt aus Satellitenmessungen (%{source}, %{period}).',
    estimatedMonths: 'Monate aus der Jahressumme geschätzt',
  },
  roof: {
    title: 'Dachflächen',
    total: '%{size} insgesamt',
    explanation:
      'Tragen Sie jede Dachseite ein, die Module bekommt. Ein Ost-West-Dach hat zwei Flächen. Für alle Flächen gilt die Horizontlinie dieses Standorts.',
    add: 'Dachfläche hinzufügen',
    remove: 'Fläche %{number} entfernen',
    limit: 'Ein Standort kann bis zu %{max} Dachflächen haben.',
    measure: {
      title: 'Dach messen',
      instructions:
        'Legen Sie das Telefon flach auf das Dach oder ein Modul, oder halten Sie es an einen Sparren. Die Richtung ist egal. Bleiben Sie dort, wo Sie sicher stehen.',
      use: 'Winkel übernehmen',
      delayed: 'In %{seconds} Sekunden messen',
      delayedHint: 'Nach der Messung vibriert das Telefon.',
      counting: 'Telefon stillhalten… %{seconds}',
      again: 'Erneut messen',
      flat: 'Flach',
      interference:
        'Metall in der Nähe stört den Kompass. Die Neigung stimmt, aber prüfen Sie die Ausrichtung auf einer Karte.',
      poorCompass:
        'Der Kompass muss kalibriert werden. Bewegen Sie das Telefon zuerst in einer Acht.',
      noSensorTitle: 'Dieses Telefon kann keine Winkel messen',
      noSensorBody:
        'Es hat keinen Bewegungssensor. Stellen Sie Neigung und Ausrichtung mit den Reglern ein.',
    },
  },
  quote: {
    title: 'Angebot prüfen',
    intro:
      'Geben Sie die Zahlen aus dem Angebot ein. Sunsill vergleicht sie mit der eigenen Schätzung für %{size} an diesem Standort.',
    energy: 'Ertrag laut Angebot',
    price: 'Gesamtpreis',
    verdict: {
      none: 'Sunsill erwartet %{energy} kWh pro Jahr',
      within: 'Das Angebot ist realistisch',
      above: 'Die Prognose wirkt zu hoch',
      below: 'Die Prognose ist vorsichtig',
    },
    verdictBody: {
      none: 'Ein realistisches Angebot liegt zwischen %{low} und %{high} kWh.',
      within: 'Der Ertrag liegt in der erwarteten Spanne von %{low} bis %{high} kWh pro Jahr.',
      above:
        'Der Ertrag liegt über der erwarteten Spanne von %{low} bis %{high} kWh pro Jahr. Fragen Sie den Installateur, wie die Verschattung berücksichtigt wurde.',
      below:
        'Der Ertrag liegt unter der erwarteten Spanne von %{low} bis %{high} kWh pro Jahr. Prüfen Sie, ob die Anlagenleistung dieselbe ist.',
    },
    upperBound:
      'Ein Teil der Sonnenbahn ist nicht gescannt und zählt als freier Himmel. Der echte Ertrag kann daher niedriger sein.',
    quoteMarker: 'Angebot',
    yearlyValue: 'Wert pro Jahr',
    costPerKWp: 'Kosten pro kWp',
    payback: 'Amortisationszeit',
    quotedPayback: 'Mit Ertrag laut Angebot',
    years: '%{years} Jahre',
    paybackNote:
      'Die Amortisationszeit ist der Preis geteilt durch den Wert pro Jahr, ohne Zinsen, Förderung und Preisänderungen.',
    selfUse: {
      title: 'Wenn Sie Strom einspeisen',
      share: 'Eigenverbrauch',
      exportPrice: 'Vergütung pro kWh',
      note: 'Optional. Ohne Eigenverbrauchsanteil ist jede kWh %{price} wert. Mit ihm ändert sich auch der Jahreswert im Bericht.',
    },
  },
  details: {
    title: 'Kunde und Notizen',
    customer: 'Kunde',
    address: 'Adresse',
    notes: 'Notizen',
    hint: 'Diese Angaben stehen im exportierten Bericht, und Sie können Ihre Standorte danach durchsuchen.',
    solarAccess: {
      title: 'Solarzugang',
      unit: 'im Jahr',
      explanation:
        'Einstrahlung auf die Module mit Verschattung, als Anteil der Einstrahlung ohne sie.',
      tof: 'Neigungs- und Ausrichtungsfaktor (TOF)',
      tofExplanation:
        'Einstrahlung bei dieser Neigung und Ausrichtung im Verhältnis zum besten Winkel, beides unverschattet.',
      tsrf: 'Gesamtanteil am Solarpotenzial (TSRF)',
      tsrfExplanation: 'Solarzugang × TOF: der Anteil der bestmöglichen Einstrahlung, der ankommt.',
      byFace: 'Nach Dachfläche',
      faceFigures: 'Solarzugang %{solarAccess} · TOF %{tof} · TSRF %{tsrf}',
    },
  },
  shadeTools: {
    title: 'Schatten ändern',
    layers: { skyline: 'Horizont', overhang: 'Überhang', trees: 'Bäume' },
    hints: {
      skyline:
        'Ziehen Sie die Oberkante Ihrer Umgebung nach. Der Rand ist der Horizont, die Mitte senkrecht oben.',
      overhang:
        'Ziehen Sie die Kante von Balkon, Traufe oder Vordach über Ihnen nach. Alles darüber zählt als Schatten.',
      trees:
        'Streichen Sie über Laubbäume. Von %{firstMonth} bis %{lastMonth} lassen sie die Hälfte des Lichts durch.',
    },
    draw: 'Zeichnen',
    erase: 'Radieren',
    traceOverhang: 'Mit der Kamera abfahren',
    whatIf: {
      title: 'Was wäre, wenn',
      hint: 'Streichen Sie in der gewünschten Schnitthöhe über einen Baum oder eine Mauer. Ihr Scan bleibt unverändert.',
      sunPerDay: 'Sonne/Tag',
      valuePerYear: 'pro Jahr',
      reset: 'Zurücksetzen',
      unscannedTitle: 'Kein Schatten zu entfernen',
      unscannedBody:
        'Erfassen Sie zuerst die Horizontlinie. Dann sehen Sie, was ein Baumschnitt brächte.',
      scan: 'Schatten erfassen',
    },
  },
  diagnostics: {
    title: 'Sensortest',
    note: 'Halten Sie das Telefon aufrecht wie beim Scan. Diese Werte helfen, wenn die Bahnen nicht zum Himmel passen.',
    heading: 'Richtung ab geogr. Nord',
    roll: 'Seitliche Neigung',
    declination: 'Magnetische Deklination',
    compassAccuracy: 'Kompassgenauigkeit',
    sensorRate: 'Sensorrate',
    focalLength: 'Brennweite (Kleinbild)',
    fieldOfView: 'Sichtbarer Bildwinkel',
    captureTime: 'Aufnahmedauer',
    pitchCorrection: 'Höhenkorrektur aus Abgleich',
    resetPitchCorrection: 'Höhenkorrektur zurücksetzen',
    timeCapture: 'Aufnahmedauer messen',
    unavailable: 'Nicht verfügbar',
    noLocation: 'Ohne Position bezieht sich die Richtung auf magnetisch Nord.',
    noCamera: 'Die Kamera ist nicht verfügbar, daher fehlen ihre Werte.',
  },
}
