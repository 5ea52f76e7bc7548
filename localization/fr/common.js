export default {
  general: {
    back: 'Retour',
    close: 'Fermer',
    cancel: 'Annuler',
    done: 'Terminé',
    save: 'Enregistrer',
    delete: 'Supprimer',
    undo: 'Annuler',
    retry: 'Réessayer',
    continue: 'Continuer',
    openSystemSettings: 'Ouvrir les réglages',
    kWhPerYear: 'kWh par an',
    tilt: 'Inclinaison',
    facing: 'Orientation',
    elevation: 'Hauteur',
    azimuth: 'Azimut',
    money: '%{amount}\u00a0%{symbol}',
    moneyWithLetters: '%{amount}\u00a0%{symbol}',
    percent: '%{value}\u00a0%',
    hours: '%{hours}\u00a0h',
    minutes: '%{minutes}\u00a0min',
    timeZone: 'Fuseau %{city} (%{offset})',
    compassPoints: ['N', 'NE', 'E', 'SE', 'S', 'SO', 'O', 'NO'],
    fieldError: {
      required: 'Ce champ est obligatoire.',
      tooLong: 'Saisissez %{maxLength} caractères au maximum.',
      notNumber: 'Saisissez un nombre, par exemple %{example}.',
      tooSmall: 'Saisissez au moins %{min}.',
      tooLarge: 'Saisissez au maximum %{max}.',
    },
    saveFailed: {
      title: 'Vos dernières modifications ne sont pas enregistrées',
      body: 'Le téléphone manque peut-être d’espace. Libérez-en sans fermer Sunsill et rien ne sera perdu.',
    },
    crash: {
      title: 'Un problème est survenu',
      body: 'Vos sites enregistrés sont intacts sur ce téléphone.',
      restart: 'Retour à mes sites',
    },
  },
  calendar: {
    months: [
      'janvier',
      'février',
      'mars',
      'avril',
      'mai',
      'juin',
      'juillet',
      'août',
      'septembre',
      'octobre',
      'novembre',
      'décembre',
    ],
    shortMonths: [
      'janv.',
      'févr.',
      'mars',
      'avr.',
      'mai',
      'juin',
      'juil.',
      'août',
      'sept.',
      'oct.',
      'nov.',
      'déc.',
    ],
    narrowMonths: ['J', 'F', 'M', 'A', 'M', 'J', 'J', 'A', 'S', 'O', 'N', 'D'],
    inMonth: [
      'en janvier',
      'en février',
      'en mars',
      'en avril',
      'en mai',
      'en juin',
      'en juillet',
      'en août',
      'en septembre',
      'en octobre',
      'en novembre',
      'en décembre',
    ],
    shortWeekdays: ['dim', 'lun', 'mar', 'mer', 'jeu', 'ven', 'sam'],
    datePatterns: {
      full: '%{day} %{shortMonth} %{year}',
      weekdayFull: '%{weekday}. %{day} %{shortMonth} %{year}',
      weekdayDayMonth: '%{weekday}. %{day} %{shortMonth}',
      dayMonth: '%{day} %{shortMonth}',
      monthYear: '%{month} %{year}',
    },
    morningTime: '%{time}\u00a0AM',
    afternoonTime: '%{time}\u00a0PM',
  },
  sites: {
    loading: 'Chargement de vos sites',
    newScan: 'Nouveau relevé',
    empty: {
      title: 'Aucun site\u00a0: lancez un relevé',
      body: 'Placez-vous là où sera le panneau ou la plante, visez le ciel avec la caméra et faites un tour sur vous-même.',
    },
    yield: '%{energy} kWh par an',
    yieldUpperBound: 'jusqu’à %{energy} kWh par an',
    locked: 'Verrouillé',
    moreActions: 'Renommer, dupliquer ou supprimer',
    name: 'Nom du site',
    rename: 'Renommer',
    duplicate: 'Dupliquer',
    copyName: '%{name} (copie)',
    duplicateFailed: 'Impossible de copier le site. Le téléphone manque peut-être d’espace.',
    deletePrompt: {
      title: 'Supprimer «\u00a0%{name}\u00a0»\u00a0?',
      body: 'Son relevé, ses photos et son rapport seront supprimés de ce téléphone. Cette action est irréversible.',
    },
    search: {
      label: 'Rechercher un site',
      placeholder: 'Rechercher un site',
      noMatchTitle: 'Aucun site trouvé',
      noMatchBody: 'Essayez une partie du nom du site, du client, de l’adresse ou des notes.',
    },
    lockWarning: {
      title: 'Un ancien site sera verrouillé',
      body: 'La version gratuite donne accès à vos %{siteCount} sites les plus récents. Un de plus verrouillera «\u00a0%{name}\u00a0». Il restera sur ce téléphone et se rouvrira avec Pro ou si vous supprimez un site plus récent.',
      scan: 'Relever quand même',
      duplicate: 'Dupliquer quand même',
    },
    draft: {
      title: 'Vous avez un relevé inachevé',
      body: 'Tout ce que vous avez relevé est conservé.',
      resume: 'Reprendre le relevé',
      replaceBody: 'Un nouveau relevé efface la ligne d’horizon et les photos du relevé inachevé.',
      replace: 'Effacer et recommencer',
    },
    unreadable: {
      title: {
        one: '%{count} site n’a pas pu être lu',
        other: '%{count} sites n’ont pas pu être lus',
      },
      body: 'Rien n’a été supprimé. Vos autres sites ne sont pas touchés.',
      action: 'Que faire\u00a0?',
      advice:
        'Mettre à jour Sunsill ou restaurer une sauvegarde peut rétablir les données. Si vous n’en avez plus besoin, vous pouvez les supprimer définitivement.',
      restore: 'Restaurer une sauvegarde',
      delete: 'Supprimer les données illisibles',
      deleteFailed: 'La suppression a échoué. Réessayez.',
    },
    ad: { label: 'Pub', text: 'Tous vos sites avec Sunsill Pro' },
  },
  firstLaunch: {
    tagline: 'Découvrez ce que vaut le soleil, partout.',
    features: {
      paths: {
        title: 'Course du soleil et de la lune',
        body: 'En direct dans la caméra, à toute date',
      },
      yield: { title: 'Production et heures de soleil', body: 'Avec l’ombrage réel de votre site' },
      offline: {
        title: 'Hors ligne et confidentiel',
        body: 'Sans compte, vos sites restent sur ce téléphone',
      },
    },
    start: 'Commencer',
    location: {
      title: 'Où est votre ciel\u00a0?',
      body: 'La course du soleil dépend de l’endroit où vous êtes. Sunsill n’accède à votre position que lorsque vous utilisez l’app, et elle ne quitte jamais ce téléphone.',
      deniedTitle: 'Localisation désactivée',
      deniedBody:
        'Sunsill fonctionne quand même\u00a0: saisissez ou collez les coordonnées de chaque site. Vous pouvez autoriser la localisation à tout moment dans les réglages du téléphone.',
    },
    camera: {
      title: 'Voyez la course du soleil',
      body: 'La caméra affiche les trajectoires sur le vrai ciel et relève les arbres et bâtiments qui vous font de l’ombre. Les images restent sur ce téléphone.',
      deniedTitle: 'Caméra désactivée',
      deniedBody:
        'Sunsill fonctionne quand même\u00a0: dessinez la ligne d’horizon sur un diagramme solaire. Vous pouvez autoriser la caméra à tout moment dans les réglages du téléphone.',
    },
  },
  settings: {
    title: 'Réglages',
    pro: {
      offer: 'Sites illimités et sans pub, en un seul paiement',
      active: 'Activé. Merci\u00a0!',
    },
    newSites: 'Par défaut pour les nouveaux sites',
    defaultKWp: 'Puissance',
    defaultPrice: 'Prix du kWh',
    units: 'Unités',
    currency: 'Symbole monétaire',
    energyUnit:
      'L’énergie est affichée en kWh. Le symbole s’applique à tous les sites\u00a0; les montants ne sont pas convertis.',
    general: 'Général',
    language: { title: 'Langue', device: 'Celle du téléphone' },
    company: {
      title: 'Votre entreprise',
      subtitle: 'Figure sur vos rapports',
      name: 'Nom de l’entreprise',
      contact: 'Coordonnées',
      hint: 'Par exemple un téléphone, un e-mail et un site web. Le nom et les coordonnées figurent en haut de chaque PDF et image que vous exportez.',
    },
    backup: 'Sauvegarder et restaurer',
    statistics: {
      title: 'Partager des statistiques anonymes',
      subtitle:
        'Données d’usage et rapports de plantage. Jamais votre position, vos photos ni vos relevés.',
    },
    privacy: {
      title: 'Confidentialité',
      deviceTitle: 'Vos sites restent sur ce téléphone',
      deviceBody:
        'Les relevés, photos et positions ne sont jamais mis en ligne, et il n’y a pas de compte. Ils ne quittent le téléphone que dans un rapport ou une sauvegarde que vous partagez vous-même.',
      backupTitle: 'Pas de sauvegarde dans le cloud',
      backupBody:
        'Les données de Sunsill sont exclues des sauvegardes iCloud et Android. Pour transférer vos sites sur un nouveau téléphone, utilisez «\u00a0Sauvegarder et restaurer\u00a0».',
      statisticsTitle: 'Contenu des statistiques',
      statisticsBody:
        'Les écrans et fonctions utilisés, la version de l’app et le type de système. Après un plantage, le nom de l’erreur et l’endroit de l’app où elle s’est produite. Rien ne permet de vous identifier, ni vous ni votre téléphone.',
      adsTitle: 'Aucun pistage',
      adsBody:
        'La seule publicité est celle de Sunsill, pour Pro. Aucune régie publicitaire ne reçoit de données.',
    },
    about: {
      title: 'À propos',
      version: 'Version %{version}',
      estimates:
        'Les productions sont des estimations indicatives, pas une garantie. Ne regardez jamais directement le soleil.',
      data: 'Données',
      climate: 'Climat',
      magneticField: 'Nord géographique',
      magneticFieldCredit: 'World Magnetic Model, de la NOAA et du British Geological Survey',
      timeZones: 'Fuseaux horaires',
      timeZonesCredit:
        'Base de fuseaux horaires de l’IANA. Limites\u00a0: Timezone Boundary Builder, © les contributeurs d’OpenStreetMap (ODbL)',
      licenses: 'Licences open source',
    },
  },
  sky: {
    summary:
      'Diagramme solaire avec les trajectoires du soleil. La ligne d’horizon est relevée à %{coverage} et culmine à %{elevation}.',
    legend: {
      today: 'Aujourd’hui',
      june: 'Juin',
      december: 'Décembre',
      blocked: 'À l’ombre',
      unknown: 'Non relevé',
      overhang: 'Surplomb',
      deciduous: 'Arbres caducs',
    },
  },
  upgrade: {
    title: 'Sunsill Pro',
    tagline: 'Tous vos sites, en un seul paiement.',
    lockedSites: {
      one: 'Pro rouvre %{count} site verrouillé.',
      other: 'Pro rouvre vos %{count} sites verrouillés.',
    },
    benefits: {
      sites: {
        title: 'Sites illimités',
        body: 'Ouvrez-les tous, pas seulement les %{siteCount} derniers.',
      },
      ads: { title: 'Sans publicité', body: 'Rien entre vous et vos sites.' },
      once: { title: 'À vous pour toujours', body: 'Un seul paiement, sans abonnement.' },
    },
    loadingPrice: 'Chargement du prix…',
    buy: 'Acheter pour %{price}',
    buying: 'En attente de la boutique…',
    unavailable: {
      title: 'La boutique est indisponible',
      body: 'Vérifiez votre connexion et réessayez. Tout le reste de Sunsill continue de fonctionner.',
    },
    outcome: {
      cancelled: { title: 'Achat annulé', body: 'Aucun montant n’a été débité.' },
      pending: {
        title: 'Votre paiement attend une validation',
        body: 'Une fois le paiement validé, touchez de nouveau Acheter pour activer Pro. Vous ne payez qu’une fois.',
      },
      failed: {
        title: 'L’achat n’a pas abouti',
        body: 'Vérifiez votre connexion et réessayez. La boutique ne facture jamais Pro deux fois.',
      },
    },
    restore: {
      title: 'Restaurer avec un code d’achat',
      code: 'Code d’achat',
      hint: 'Il figure sur l’écran Sunsill Pro du téléphone sur lequel vous avez acheté Pro.',
      submit: 'Restaurer Pro',
      invalid: 'Ce code ne correspond à aucun achat. Vérifiez-le et réessayez.',
      failed: 'La boutique n’a pas pu vérifier le code. Vérifiez votre connexion et réessayez.',
    },
    active: {
      title: 'Pro est activé',
      body: 'Merci. Tous vos sites sont accessibles et la publicité a disparu.',
      code: 'Votre code d’achat',
      codeHint: 'Gardez-le en lieu sûr. Il permet de restaurer Pro sur un nouveau téléphone.',
      copy: 'Copier le code',
      copied: 'Copié',
    },
  },
  backup: {
    title: 'Sauvegarde',
    intro:
      'Vos sites ne sont que sur ce téléphone, pas dans sa sauvegarde cloud. Un fichier de sauvegarde les met à l’abri et permet de les transférer sur un nouveau téléphone.',
    siteCount: { one: '%{count} site', other: '%{count} sites' },
    photoCount: { one: '%{count} photo', other: '%{count} photos' },
    keepOpen: 'Gardez cet écran ouvert jusqu’à la fin.',
    sizeLimit:
      'Une sauvegarde peut atteindre %{limit}\u00a0Go. Elle contient la position exacte de chaque site\u00a0: partagez-la avec prudence.',
    create: {
      title: 'Sauvegarder',
      body: 'Un seul fichier avec tous les sites et photos, sites verrouillés compris.',
      emptyBody: 'Rien à sauvegarder pour l’instant. Faites d’abord le relevé d’un site.',
      action: 'Créer une sauvegarde',
      running: 'Création de la sauvegarde…',
      doneTitle: 'Votre sauvegarde est prête (%{size}\u00a0Mo)',
      doneBody: 'Enregistrez le fichier ailleurs que sur ce téléphone.',
      shareAgain: 'Repartager le fichier',
      errorTitle: 'Aucune sauvegarde créée',
      errors: {
        cancelled: 'Vous avez annulé la sauvegarde.',
        tooLarge:
          'Vos sites occupent plus de %{limit}\u00a0Go. Supprimez des photos ou des sites, puis réessayez.',
        failed: 'Le téléphone manque peut-être d’espace. Libérez-en et réessayez.',
      },
      shareFailed: 'Le menu de partage ne s’est pas ouvert. Réessayez.',
    },
    restore: {
      title: 'Restaurer',
      body: 'Ajoute les sites d’un fichier de sauvegarde. Un site plus récent sur ce téléphone reste inchangé.',
      action: 'Choisir une sauvegarde',
      running: 'Restauration de vos sites…',
      doneTitle: 'Sauvegarde restaurée',
      added: { one: '%{count} site ajouté', other: '%{count} sites ajoutés' },
      updated: { one: '%{count} site mis à jour', other: '%{count} sites mis à jour' },
      kept: { one: '%{count} site était déjà à jour', other: '%{count} sites étaient déjà à jour' },
      errorTitle: 'Rien n’a été modifié',
      errors: {
        cancelled: 'Vous avez annulé la restauration.',
        tooLarge:
          'Ce fichier dépasse %{limit}\u00a0Go\u00a0: ce n’est donc pas une sauvegarde Sunsill.',
        notBackup:
          'Ce n’est pas une sauvegarde Sunsill. Choisissez le fichier ZIP créé par Sunsill, sans le décompresser.',
        damaged:
          'Cette sauvegarde est endommagée ou incomplète. Copiez-la ou téléchargez-la de nouveau, puis réessayez.',
        newerFormat:
          'Cette sauvegarde provient d’une version plus récente de Sunsill. Mettez l’app à jour et réessayez.',
        failed:
          'Le fichier est illisible ou le téléphone manque d’espace. Libérez-en et réessayez.',
      },
    },
  },
  scan: {
    siteName: 'Site %{number}',
    close: 'Fermer le relevé',
    dismiss: 'Ignorer',
    overlaySummary:
      'Vue caméra avec la course du soleil pour le jour choisi, pour juin et pour décembre.',
    readout: {
      sun: 'Soleil\u00a0: hauteur %{elevation}, azimut %{azimuth}',
      moon: 'Lune\u00a0: hauteur %{elevation}, azimut %{azimuth}',
    },
    markers: {
      todayArc: { rise: 'Lever %{time}', peak: 'Culmin. %{time}', set: 'Coucher %{time}' },
      juneArc: {
        rise: 'Lever juin %{time}',
        peak: 'Culmin. juin %{time}',
        set: 'Coucher juin %{time}',
      },
      decemberArc: {
        rise: 'Lever déc. %{time}',
        peak: 'Culmin. déc. %{time}',
        set: 'Coucher déc. %{time}',
      },
      moonArc: {
        rise: 'Lever lune %{time}',
        peak: 'Culmin. lune %{time}',
        set: 'Coucher lune %{time}',
      },
    },
    toolbar: {
      mapShade: 'Ombrage',
      moon: 'Lune',
      align: 'Aligner',
      shutter: 'Prendre une photo (%{photoCount} sur %{maxCount})',
    },
    time: {
      scrubber: 'Heure de la journée',
      now: 'Maint.',
      pickDate: '%{time}, %{date}. Choisir une autre date',
    },
    map: {
      coverage: 'Part de la course du soleil déjà relevée',
      tool: 'Mode de relevé de l’ombrage',
      tools: { automatic: 'Auto', trace: 'Tracer', edit: 'Modifier' },
      startTracing: 'Commencer le tracé',
      pauseTracing: 'Suspendre le tracé',
      traceInstead: 'Tracer à la main',
      standHere: 'Placez-vous là où sera le panneau ou la plante',
      actions: {
        turnLeft: 'Tournez lentement à gauche',
        turnRight: 'Tournez lentement à droite',
        tiltUp: 'Visez plus haut',
        tiltDown: 'Visez plus bas',
        hold: 'Ne bougez plus un instant',
      },
      missing: {
        morning: 'Il manque le ciel du matin',
        midday: 'Il manque le ciel de midi',
        afternoon: 'Il manque le ciel de l’après-midi',
      },
      done: {
        title: 'Course du soleil relevée',
        body: 'Corrigez avec Modifier ou touchez Terminé',
      },
      rejections: {
        moved: {
          title: 'Un peu moins vite',
          body: 'Le ciel est analysé quand le téléphone est stable',
        },
        blurred: {
          title: 'L’image est floue',
          body: 'Ne bougez pas et vérifiez que l’objectif est propre',
        },
        rolled: {
          title: 'Tenez le téléphone droit',
          body: 'Le ciel ne peut pas être analysé de biais',
        },
        tooDark: {
          title: 'Trop sombre pour voir le ciel',
          body: 'Vous pouvez tracer la ligne d’horizon',
        },
        captureFailed: {
          title: 'La caméra ne répond pas',
          body: 'Vous pouvez tracer la ligne d’horizon',
        },
      },
      skyline: {
        trace: { title: 'Visez un toit ou une cime', body: 'Puis touchez le crayon pour tracer' },
        tracing: { title: 'Suivez la ligne d’horizon', body: 'Gardez le cercle sur son contour' },
        edit: { title: 'Dessinez au doigt', body: 'Glissez pour corriger la ligne d’horizon' },
      },
      overhang: {
        trace: {
          title: 'Visez le bord bas du surplomb',
          body: 'Puis touchez le crayon pour tracer',
        },
        tracing: {
          title: 'Suivez le bord du surplomb',
          body: 'Au-dessus de la ligne, tout compte comme ombre',
        },
        edit: {
          title: 'Dessinez le bord bas du surplomb',
          body: 'Au-dessus de la ligne, tout compte comme ombre',
        },
      },
    },
    compass: {
      hint: 'Ouvre les corrections de la boussole',
      status: {
        aligned: 'Aligné ±%{bound}',
        good: 'Cap précis ±%{bound}',
        fair: 'Cap moyen ±%{bound}',
        poor: 'Cap imprécis ±%{bound}',
        unreliable: 'Cap non fiable',
        unchecked: 'Cap non vérifié',
      },
      advice: {
        aligned:
          'Les trajectoires sont alignées sur le vrai ciel. Réalignez-les si elles dérivent.',
        unaligned:
          'Même une bonne boussole peut dévier de quelques degrés. Alignez pour un résultat exact.',
        calibration: 'Décrivez plusieurs 8 avec le téléphone, ou alignez pour un résultat exact.',
        interference:
          'Du métal ou un aimant proche dévie la boussole. Éloignez-vous-en ou alignez.',
      },
      nudge: 'Décaler les trajectoires',
      nudgeLeft: 'Décaler les trajectoires de 1° vers la gauche',
      nudgeRight: 'Décaler les trajectoires de 1° vers la droite',
      align: 'Aligner sur le soleil ou la lune',
    },
    align: {
      warning: 'Ne regardez jamais le soleil, seulement l’écran.',
      sun: {
        title: 'Placez le vrai soleil dans le cercle',
        body: 'Tenez le téléphone droit et stable, puis touchez le bouton.',
        action: 'Aligner sur le soleil',
      },
      moon: {
        title: 'Placez la vraie lune dans le cercle',
        body: 'Tenez le téléphone droit et stable, puis touchez le bouton.',
        action: 'Aligner sur la lune',
      },
      unavailable: {
        title: 'Aucun repère pour l’instant',
        body: 'Le soleil et la lune sont sous l’horizon ou au zénith.',
        action: 'Décaler à la main',
      },
    },
    notices: {
      aligned: { title: 'Aligné sur le ciel', body: 'L’ombrage déjà relevé a suivi.' },
      rolled: { title: 'Tenez le téléphone droit', body: 'Puis réessayez.' },
      offTarget: {
        title: 'Cela ne correspond pas au ciel',
        body: 'Vérifiez ce qui est dans le cercle, ainsi que la position et l’heure du téléphone.',
      },
      photoLimit: {
        title: 'Les %{maxCount} photos sont prises',
        body: 'Supprimez-en une pour en prendre une autre.',
      },
      photoFailed: {
        title: 'La photo n’a pas été enregistrée',
        body: 'Réessayez. Si le problème persiste, libérez de l’espace.',
      },
      interference: {
        title: 'La boussole est perturbée',
        body: 'Éloignez-vous du métal et des aimants, ou touchez Aligner.',
      },
      calibration: {
        title: 'La boussole doit être étalonnée',
        body: 'Décrivez un 8 avec le téléphone.',
      },
    },
    menu: {
      open: 'Plus d’options',
      close: 'Fermer le menu',
      nightMode: 'Mode nuit',
      overhang: { title: 'Relever un surplomb', body: 'Balcon, avant-toit ou auvent' },
      skyline: { title: 'Relever la ligne d’horizon', body: 'Arbres, bâtiments et collines' },
      clear: 'Effacer l’ombrage relevé',
      removePhoto: 'Supprimer la dernière photo',
    },
    fallback: {
      reasons: {
        denied: 'La caméra n’est pas autorisée.',
        blocked: 'La caméra n’est pas autorisée.',
        failed: 'La caméra n’a pas démarré.',
        noMotion:
          'Ce téléphone ne détecte pas son orientation\u00a0: la vue caméra est donc indisponible.',
      },
      actions: { denied: 'Autoriser', blocked: 'Réglages', failed: 'Réessayer' },
      hints: {
        skyline:
          'Dessinez la ligne d’horizon au doigt. Le bord est l’horizontale, le centre le zénith.',
        overhang: 'Dessinez le bord du surplomb au doigt. Le centre est le zénith.',
      },
    },
    otherDraft: {
      title: 'Un autre relevé est inachevé',
      body: 'Terminez-le d’abord depuis votre liste de sites, ou effacez-le pour relever ce site.',
      discard: 'L’effacer et relever',
      keep: 'Retour',
    },
    leave: {
      title: 'Quitter ce relevé\u00a0?',
      body: 'Vos tracés et vos photos ne sont enregistrés dans un site que lorsque vous touchez Terminé.',
      keepDraft: 'Terminer plus tard',
      discard: 'Effacer le relevé',
      stay: 'Continuer le relevé',
    },
  },
  report: {
    tabs: { label: 'Sections du rapport', yield: 'Production', sunHours: 'Soleil', sky: 'Ciel' },
    export: 'Exporter le rapport',
    editSite: 'Modifier le nom et la position',
    upTo: 'Jusqu’à',
    perYear: 'par an',
    likelyRange: 'Probable\u00a0: de %{low} à %{high}',
    clearSkyCaption: 'Au mieux, sans nuage de toute l’année',
    lostToShade: '%{percent} de perte par ombrage',
    lostToShadeAtLeast: 'Au moins %{percent} de perte par ombrage',
    noShadeYet: 'Aucun ombrage relevé',
    monthYield: '%{month}\u00a0: %{energy} kWh, %{percent} de perte par ombrage',
    chartSummary:
      'Énergie par mois. Maximum en %{bestMonth}, %{bestEnergy} kWh. Minimum en %{worstMonth}, %{worstEnergy} kWh.',
    weather: 'Météo',
    typicalWeather: 'Météo typique',
    clearSky: 'Ciel clair',
    roofFace: 'Pan de toit',
    faceNumber: 'Pan %{number}',
    faceYield: '%{energy} kWh par an pour ce pan',
    faceSize: 'Puissance du pan',
    systemSize: 'Puissance',
    price: 'Prix du kWh',
    decrease: '%{label}\u00a0: un degré de moins',
    increase: '%{label}\u00a0: un degré de plus',
    optimum: {
      gap: '%{percent} de moins qu’à l’optimum',
      reached: 'À l’angle optimal',
      angles: 'Optimum\u00a0: inclinaison %{tilt}, orientation\u00a0%{facing}',
      flat: 'Optimum\u00a0: à plat',
      apply: 'Appliquer',
    },
    hoursPerDay: 'heures par jour %{inMonth}',
    hoursPerMonth: '%{hours} sur tout le mois',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    exposure: { fullSun: 'Plein soleil', partShade: 'Mi-ombre', shade: 'Ombre' },
    light: { sun: 'Soleil direct', partial: 'Soleil partiel', shade: 'À l’ombre' },
    noSunrise: 'Le soleil ne se lève pas',
    gridSummary:
      'Heures de soleil direct par jour. Maximum en %{bestMonth}, %{bestHours}. Minimum en %{worstMonth}, %{worstHours}.',
    gridCaption: 'Heure locale, par ciel sans nuage',
    photos: {
      title: 'Photos',
      open: 'Photo %{number}, direction %{bearing}',
      missing: 'Photo absente',
      emptyTitle: 'Aucune photo',
      emptyBody: 'Prenez-en pendant un relevé, pour le PDF',
    },
    rescan: 'Refaire le relevé',
    skylineMapped: 'Ligne d’horizon relevée à %{percent}',
    notice: {
      partlyMapped: 'Ombrage relevé en partie',
      sunPathMissing: 'Il manque une partie du ciel',
      nothingScanned:
        'Aucune ligne d’horizon n’est relevée\u00a0: ces chiffres supposent un ciel dégagé.',
      unscannedShare:
        'Une partie de la course du soleil (%{percent}) n’est pas relevée et compte comme dégagée.',
      sunPathScanned:
        'L’essentiel de la course du soleil est relevé. Le reste du ciel compte comme dégagé.',
      scanNow: 'Relever',
    },
    links: {
      roofGroup: 'Votre toit',
      roofFaces: 'Pans de toit',
      roofFacesHint: 'Pour des panneaux à plusieurs orientations',
      measureRoof: 'Mesurer le toit',
      measureRoofHint: 'Posez-y le téléphone\u00a0: inclinaison et orientation',
      quote: 'Vérifier un devis',
      quoteHint: 'Production promise, coût et amortissement',
      detailsGroup: 'Détails',
      solarAccess: 'Accès solaire',
      siteDetails: 'Client et notes',
      whatIf: 'Simulation',
      whatIfHint: 'Ce que rapporterait la taille d’un arbre',
      lightTimes: 'Éphémérides',
      lightTimesHint: 'Lever du soleil, heure dorée et lune',
      shadeGroup: 'Ajuster l’ombrage',
      skyline: 'Modifier la ligne d’horizon',
      overhang: 'Surplomb',
      overhangHint: 'Balcon, avant-toit ou branches au-dessus',
      trees: 'Arbres à feuilles caduques',
      horizonFiles: 'Importer ou exporter un horizon',
      horizonFilesHint: 'Pour PVGIS, PV*SOL et PVsyst',
    },
    method: {
      title: 'Méthode de calcul',
      weatherTitle: 'Ensoleillement',
      shadeTitle: 'Ombrage',
      shade:
        'Sunsill suit le soleil toute l’année et retire la lumière masquée par votre ligne d’horizon, qu’elle soit directe ou diffuse. Les arbres marqués comme caducs en laissent passer la moitié en hiver. Le ciel non relevé compte comme dégagé.',
      energyTitle: 'Énergie',
      energy:
        'La lumière reçue par les panneaux est multipliée par la puissance installée, puis réduite de %{loss} pour la chaleur, les câbles et l’onduleur. La neige et la perte supplémentaire des panneaux partiellement ombragés ne sont pas comptées.',
      rangeTitle: 'Fourchette probable',
      range:
        'La météo varie d’une année à l’autre et les installations diffèrent\u00a0: prévoyez %{range} en plus ou en moins. «\u00a0Ciel clair\u00a0» est un cas idéal, pas une prévision.',
      valueTitle: 'Valeur',
      value:
        'Chaque kWh est compté à votre prix. Si vous indiquez votre part autoconsommée dans «\u00a0Vérifier un devis\u00a0», le reste est compté au prix de vente.',
      sunHoursTitle: 'Heures de soleil',
      sunHours:
        'Durée pendant laquelle le soleil atteint cet endroit par ciel sans nuage, en moyenne sur le mois. Sur les étiquettes des plantes, plein soleil signifie 6 heures ou plus, mi-ombre de 3 à 6 et ombre moins de 3.',
    },
  },
  lightTimes: {
    title: 'Éphémérides',
    daylightOnDate: 'Durée du jour · %{date}',
    polarDay: 'Le soleil ne se couche pas',
    polarNight: 'Le soleil ne se lève pas',
    remoteTimeZone: 'Les heures sont celles de ce lieu, où il est actuellement %{time}.',
    curveSummary: 'Hauteur du soleil au fil de la journée. Il culmine à %{elevation}.',
    events: {
      blueHour: 'Heure bleue',
      goldenHour: 'Heure dorée',
      sunrise: 'Lever du soleil',
      solarNoon: 'Midi solaire',
      sunset: 'Coucher du soleil',
      moonrise: 'Lever de lune',
      moonset: 'Coucher de lune',
    },
    noonElevation: 'Hauteur %{elevation}',
    period: {
      range: '%{start} – %{end}',
      until: 'jusqu’à %{end}',
      from: 'dès %{start}',
      allDay: 'Toute la journée',
    },
    blocked: { partly: 'À l’ombre ici %{times}', completely: 'Pas de soleil direct ici' },
    directSun: {
      title: 'Soleil direct à cet endroit',
      none: 'Aucun soleil direct n’atteint cet endroit ce jour-là.',
      sunlit: 'Au soleil',
      filtered: 'Entre les branches',
      filteredTotal: 'Plus %{duration} à travers les arbres nus.',
      unscanned:
        'Une partie de la course du soleil de ce jour n’est pas relevée et compte comme dégagée.',
      notMapped: 'Relevez l’ombrage pour savoir quand le soleil atteint et quitte cet endroit.',
      mapShade: 'Relever l’ombrage',
    },
    moon: {
      lit: 'Éclairée à %{percent}',
      alwaysUp: 'La lune ne se couche pas',
      alwaysDown: 'La lune ne se lève pas',
      noMoonrise: 'Pas de lever de lune ce jour-là',
      noMoonset: 'Pas de coucher de lune ce jour-là',
    },
    moonPhases: {
      newMoon: 'Nouvelle lune',
      waxingCrescent: 'Premier croissant',
      firstQuarter: 'Premier quartier',
      waxingGibbous: 'Gibbeuse croissante',
      fullMoon: 'Pleine lune',
      waningGibbous: 'Gibbeuse décroissante',
      lastQuarter: 'Dernier quartier',
      waningCrescent: 'Dernier croissant',
    },
    darkness: { title: 'Nuit astronomique', none: 'La nuit n’est pas totalement noire' },
    datePicker: {
      title: 'Choisir une date',
      today: 'Aujourd’hui',
      previousMonth: 'Mois précédent',
      nextMonth: 'Mois suivant',
      previousYear: 'Année précédente',
      nextYear: 'Année suivante',
    },
    today: {
      title: 'Aujourd’hui · %{name}',
      invitation: 'Lever du soleil, heure dorée et lune, en tout lieu',
      startsAt: {
        goldenHour: 'Heure dorée dans %{duration}',
        blueHour: 'Heure bleue dans %{duration}',
      },
      endsAt: {
        goldenHour: 'Heure dorée jusqu’à %{time}',
        blueHour: 'Heure bleue jusqu’à %{time}',
      },
      continues: {
        goldenHour: 'Lumière dorée toute la journée',
        blueHour: 'Heure bleue toute la journée',
      },
    },
  },
  location: {
    title: 'Position',
    change: 'Changer de position',
    enterCoordinates: 'Saisir les coordonnées',
    allow: 'Autoriser la localisation',
    useMyLocation: 'Utiliser ma position',
    useLastKnown: 'Utiliser la dernière position',
    submit: 'Utiliser cette position',
    status: {
      finding: {
        title: 'Recherche de votre position',
        body: 'La course du soleil dépend de l’endroit où vous êtes. Votre position reste sur ce téléphone.',
      },
      unavailable: {
        title: 'Position introuvable',
        body: 'Vérifiez que la localisation est activée et allez à l’extérieur, ou saisissez les coordonnées.',
      },
      denied: {
        title: 'Localisation non autorisée',
        body: 'La course du soleil dépend de l’endroit où vous êtes. Autorisez la localisation ou saisissez les coordonnées.',
      },
      blocked: {
        title: 'Localisation non autorisée',
        body: 'Autorisez la localisation pour Sunsill dans les réglages du téléphone, ou saisissez les coordonnées.',
      },
    },
    age: {
      minutes: { one: 'il y a %{count} minute', other: 'il y a %{count} minutes' },
      hours: { one: 'il y a %{count} heure', other: 'il y a %{count} heures' },
      days: { one: 'il y a %{count} jour', other: 'il y a %{count} jours' },
    },
    coordinates: 'Latitude et longitude',
    coordinatesHint: 'Saisissez-les sous la forme 48.137, 11.575, ou collez-les depuis une carte.',
    coordinatesError:
      'Saisissez une latitude jusqu’à 90, puis une longitude jusqu’à 180, par exemple 48.137, 11.575.',
    hemisphere: {
      lat: 'Au nord ou au sud de l’équateur',
      lon: 'À l’est ou à l’ouest de Greenwich',
      north: 'Nord',
      south: 'Sud',
      east: 'Est',
      west: 'Ouest',
    },
    elevation: 'Altitude (facultatif)',
    timeZone: 'Fuseau horaire',
    timeZonePending: 'Déduit des coordonnées',
    timeZoneSearch: 'Rechercher une ville',
    timeZoneNoMatch:
      'Aucun résultat. Essayez le nom anglais de la capitale ou d’une grande ville proche.',
  },
  photo: {
    title: 'Photo %{number} sur %{total}',
    subtitle: 'Direction %{bearing} · %{date}',
    description: 'Photo %{number}, direction %{bearing}',
    zoomHint: 'Pincez ou touchez deux fois pour zoomer.',
    select: 'Afficher la photo %{number}',
    overlay: 'Trajectoires',
    share: 'Partager',
    fileSuffix: 'photo %{number}',
    delete: {
      title: 'Supprimer cette photo\u00a0?',
      message:
        'Elle sera définitivement retirée de ce site et de ses exports. La ligne d’horizon relevée est conservée.',
      confirm: 'Supprimer la photo',
    },
    missing: {
      title: 'Cette photo est introuvable',
      body: 'Son fichier n’est plus sur ce téléphone. Supprimez-la ici et reprenez-en une en refaisant le relevé.',
    },
  },
  export: {
    title: 'Exporter',
    format: 'Format',
    formats: { pdf: 'PDF', png: 'Image' },
    paper: { a4: 'Deux pages, A4', letter: 'Deux pages, US Letter' },
    imageHint: 'Une image PNG avec tout le rapport',
    preview: 'Aperçu du rapport «\u00a0%{name}\u00a0»',
    coordinates: 'Afficher la position exacte',
    addressHint: 'L’adresse reste affichée.',
    company: 'Votre entreprise',
    companyHint: 'Figure en haut du rapport.',
    share: { pdf: 'Partager le PDF', png: 'Partager l’image' },
    saveImage: 'Ajouter à la galerie',
    working: { pdf: 'Création du PDF…', png: 'Création de l’image…' },
    saved: 'Image ajoutée à votre galerie',
    denied: {
      title: 'Sunsill n’a pas accès à votre galerie',
      body: 'Autorisez l’ajout de photos dans les réglages du téléphone, ou partagez plutôt l’image.',
    },
    failed: 'L’export a échoué',
    errors: {
      photos: 'Une des photos est illisible. Réessayez ou supprimez la photo qui ne s’ouvre pas.',
      print:
        'Le téléphone n’a pas pu créer le PDF. Fermez d’autres apps et réessayez, ou exportez une image.',
      capture: 'Le téléphone n’a pas pu créer l’image. Fermez d’autres apps et réessayez.',
      storage:
        'Impossible d’enregistrer le fichier. Libérez de l’espace sur le téléphone et réessayez.',
      share: 'Le menu de partage ne s’est pas ouvert.',
      gallery:
        'L’image n’a pas été ajoutée à la galerie. Libérez de l’espace ou partagez-la plutôt.',
      unknown: 'Un problème est survenu. Votre site est inchangé.',
    },
    csv: {
      site: 'Site',
      month: 'Mois',
      yield: 'Production (kWh)',
      unshadedYield: 'Production sans ombrage (kWh)',
      value: 'Valeur (%{currency})',
      solarAccess: 'Accès solaire (%)',
      sunHoursPerDay: 'Heures de soleil par jour',
      sunHoursPerMonth: 'Heures de soleil par mois',
      weather: 'Météo',
      unscannedSunPath: 'Course du soleil non relevée (%)',
    },
    document: {
      title: 'Étude solaire',
      customer: 'Client',
      address: 'Adresse',
      position: 'Position',
      typicalRange: 'Probable\u00a0: %{low} à %{high}, météo typique',
      clearSkyRange: 'Au mieux, sans nuage de l’année\u00a0: %{low} à %{high}',
      upTo: 'jusqu’à %{value}',
      yearlyValue: 'Valeur par an',
      systemSize: 'Puissance',
      lostToShade: 'Perte ombrage',
      monthlyTitle: 'Mois par mois',
      yield: 'Production',
      year: 'Année',
      rows: {
        yield: 'Prod., kWh',
        shadeLoss: 'Perte ombrage, kWh',
        solarAccess: 'Accès solaire',
        sunHours: 'Soleil, h/jour',
      },
      roofTitle: 'Toit et panneaux',
      roofFace: 'Pan de toit %{number}',
      total: 'Total',
      atOptimum:
        'Les panneaux sont à l’angle optimal\u00a0: inclinaison %{tilt}, orientation %{facing}.',
      belowOptimum:
        'Les panneaux produisent %{gap} de moins qu’à l’angle optimal\u00a0: inclinaison %{tilt}, orientation %{facing}.',
      metrics: {
        solarAccess: {
          name: 'Accès solaire',
          meaning:
            'Accès solaire\u00a0: part de l’ensoleillement des panneaux restant après ombrage.',
        },
        tof: {
          name: 'TOF',
          meaning:
            'TOF (facteur d’inclinaison et d’orientation)\u00a0: ensoleillement à cet angle rapporté à l’optimum, sans ombrage.',
        },
        tsrf: {
          name: 'TSRF',
          meaning:
            'TSRF (fraction de ressource solaire totale)\u00a0: accès solaire × TOF, ombrage et angle réunis.',
        },
      },
      assumptionsTitle: 'Hypothèses',
      lossAssumption:
        'Après pertes (chaleur, câbles, onduleur), l’installation fournit %{ratio} de sa production nominale.',
      priceAssumption: 'Chaque kWh est valorisé à %{price}.',
      selfUseAssumption:
        'Autoconsommation de %{selfUse} à %{price} le kWh\u00a0; le reste est vendu %{exportPrice}.',
      rangeAssumption:
        'Les chiffres annuels sont des estimations arrondies, à ±%{range} environ, sans garantie.',
      skyTitle: 'Diagramme solaire',
      skyExplanation:
        'Tout le ciel vu d’ici\u00a0: le zénith au centre, l’horizontale au bord. En gris, arbres, bâtiments et relief\u00a0; les courbes sont les trajectoires du soleil. Ligne d’horizon relevée à %{coverage}.',
      notesTitle: 'Notes',
      photosTitle: 'Photos, numérotées selon le diagramme',
      sunHoursTitle: 'Quand le soleil atteint ce site',
      footer: '%{name} · Créé avec Sunsill',
      page: 'Page %{number} sur %{total}',
    },
  },
  horizonFile: {
    title: 'Fichiers d’horizon',
    export: {
      title: 'Envoyer la ligne d’horizon vers',
      pvgis: 'Un fichier texte qui convient aussi à Forecast.Solar.',
      pvsol: 'Un fichier .hor à importer comme ligne d’horizon.',
      pvsyst: 'Un fichier CSV\u00a0: sens horaire, 0° au sud.',
      partlyMapped:
        'La ligne d’horizon est relevée à %{coverage}. Le reste est exporté comme ciel dégagé.',
      skylineOnly: 'Les fichiers d’horizon ne gèrent ni surplomb ni arbres à feuilles caduques.',
      unscanned: 'Relevez ou importez d’abord une ligne d’horizon.',
    },
    monthly: {
      title: 'Pour un tableur',
      action: 'Chiffres mensuels',
      hint: 'Production, valeur, accès solaire et heures de soleil en CSV.',
      fileSuffix: 'mensuel',
    },
    import: {
      action: 'Importer un fichier d’horizon',
      hint: 'De PVGIS, PV*SOL, PVsyst, SunEye, Stellarium, etc.',
      previewTitle: 'Vérifier la ligne d’horizon',
      originTitle: 'Où est le 0° dans ce fichier\u00a0?',
      originBody: 'Le fichier ne le précise pas. Choisissez l’image qui correspond au site.',
      origins: { north: '0° au nord', south: '0° au sud' },
      points: { one: '%{fileName} · %{count} point', other: '%{fileName} · %{count} points' },
      yieldChange: '%{after} kWh par an avec cette ligne d’horizon, contre %{before} actuellement.',
      replacesAll: 'Toute la ligne d’horizon du site sera remplacée.',
      replacesPart: 'Le fichier couvre %{coverage} de la ligne d’horizon. Le reste est inchangé.',
      confirm: 'Utiliser cet horizon',
      done: 'Ligne d’horizon importée',
      failed: 'Ce fichier n’a pas été importé',
      chooseAnother: 'Choisir un autre fichier',
    },
    errors: {
      tooLarge: 'Il dépasse 1 Mo, bien plus qu’un fichier d’horizon.',
      notText:
        'Ce n’est pas du texte brut. Enregistrez-le ou exportez-le au format texte ou CSV (UTF-8).',
      noData:
        'Il ne contient aucune ligne d’horizon. Chaque ligne doit indiquer une direction et une hauteur, ou une hauteur seule.',
      invalidJson: 'Ce n’est pas un horizon PVGIS complet. Téléchargez-le de nouveau.',
      invalidNumber: 'Ligne %{line}\u00a0: «\u00a0%{value}\u00a0» n’est pas un nombre.',
      missingValue: 'Ligne %{line}\u00a0: il manque un nombre dans «\u00a0%{value}\u00a0».',
      unexpectedColumns:
        'Ligne %{line}\u00a0: «\u00a0%{value}\u00a0» contient trop de nombres. Ne gardez que la direction et la hauteur, ou intitulez ces colonnes Azimuth et Elevation.',
      ambiguousComma:
        'Ligne %{line}\u00a0: «\u00a0%{value}\u00a0» peut se lire comme un ou deux nombres. Utilisez le point décimal, ou des points-virgules entre les colonnes.',
      azimuthOutOfRange: 'Ligne %{line}\u00a0: la direction %{value} dépasse 360°.',
      elevationOutOfRange:
        'Ligne %{line}\u00a0: la hauteur %{value} dépasse 90°. Vérifiez que chaque ligne donne d’abord la direction, puis la hauteur.',
      unreadable:
        'Le téléphone n’a pas pu l’ouvrir. S’il est dans le cloud, téléchargez-le d’abord.',
    },
  },
  climate: {
    modelledSource:
      'L’ensoleillement annuel provient de données satellite et de modèles météo (%{source})\u00a0; les mois sont estimés d’après le total annuel.',
    satelliteSource:
      'L’ensoleillement mensuel provient de mesures satellite (%{source}, %{period}).',
    estimatedMonths: 'Mois estimés d’après le total annuel',
  },
  roof: {
    title: 'Pans de toit',
    total: '%{size} au total',
    explanation:
      'Indiquez chaque côté du toit qui recevra des panneaux. Un toit est-ouest compte deux pans. Tous les pans partagent la ligne d’horizon de ce site.',
    add: 'Ajouter un pan de toit',
    remove: 'Retirer le pan %{number}',
    limit: 'Un site peut avoir jusqu’à %{max} pans de toit.',
    measure: {
      title: 'Mesurer le toit',
      instructions:
        'Posez le téléphone à plat sur le toit ou un panneau, ou plaquez-le contre un chevron, dans n’importe quel sens. Restez là où vous êtes en sécurité.',
      use: 'Utiliser ces angles',
      delayed: 'Mesurer dans %{seconds} secondes',
      delayedHint: 'Vous ne voyez pas l’écran\u00a0? Le téléphone vibre une fois la mesure prise.',
      counting: 'Maintenez le téléphone… %{seconds}',
      again: 'Refaire la mesure',
      flat: 'À plat',
      interference:
        'Du métal proche perturbe la boussole. L’inclinaison est juste, mais vérifiez l’orientation sur une carte.',
      poorCompass: 'La boussole doit être étalonnée. Décrivez d’abord un 8 avec le téléphone.',
      noSensorTitle: 'Ce téléphone ne mesure pas les angles',
      noSensorBody:
        'Il n’a pas de capteur de mouvement. Réglez l’inclinaison et l’orientation avec les curseurs.',
    },
  },
  quote: {
    title: 'Vérifier un devis',
    intro:
      'Saisissez les chiffres du devis. Sunsill les compare à sa propre estimation pour %{size} à cet endroit.',
    energy: 'Production annuelle du devis',
    price: 'Prix total',
    verdict: {
      none: 'Sunsill prévoit %{energy} kWh par an',
      within: 'Le devis est réaliste',
      above: 'Le devis semble trop optimiste',
      below: 'Le devis est prudent',
    },
    verdictBody: {
      none: 'Un devis réaliste se situe entre %{low} et %{high} kWh.',
      within: 'Il se situe dans la fourchette probable de %{low} à %{high} kWh par an.',
      above:
        'Il dépasse la fourchette probable de %{low} à %{high} kWh par an. Demandez à l’installateur comment l’ombrage a été pris en compte.',
      below:
        'Il est sous la fourchette probable de %{low} à %{high} kWh par an. Vérifiez qu’il porte sur la même puissance.',
    },
    upperBound:
      'Une partie de la course du soleil n’est pas relevée et compte comme dégagée\u00a0: la production réelle peut être plus faible.',
    quoteMarker: 'Devis',
    yearlyValue: 'Valeur par an',
    costPerKWp: 'Coût par kWp',
    payback: 'Amorti en',
    quotedPayback: 'Selon le chiffre du devis',
    years: '%{years} ans',
    paybackNote:
      'L’amortissement est le prix divisé par la valeur annuelle, hors intérêts, aides et évolution des prix.',
    selfUse: {
      title: 'Si vous vendez le surplus',
      share: 'Part autoconsommée',
      exportPrice: 'Prix du kWh vendu',
      note: 'Facultatif. Sans part indiquée, chaque kWh vaut %{price}. Si vous en indiquez une, la valeur annuelle du rapport change aussi.',
    },
  },
  details: {
    title: 'Client et notes',
    customer: 'Client',
    address: 'Adresse',
    notes: 'Notes',
    hint: 'Ces informations figurent dans le rapport exporté et servent à rechercher vos sites.',
    solarAccess: {
      title: 'Accès solaire',
      unit: 'sur l’année',
      explanation:
        'Ensoleillement des panneaux avec ombrage, rapporté à l’ensoleillement sans ombrage.',
      tof: 'Facteur d’inclinaison et d’orientation (TOF)',
      tofExplanation:
        'Ensoleillement à cette inclinaison et cette orientation, rapporté à celui de l’angle optimal, tous deux sans ombrage.',
      tsrf: 'Fraction de ressource solaire totale (TSRF)',
      tsrfExplanation:
        'Accès solaire × TOF\u00a0: la part reçue du meilleur ensoleillement possible.',
      byFace: 'Par pan de toit',
      faceFigures: 'Accès solaire %{solarAccess} · TOF %{tof} · TSRF %{tsrf}',
    },
  },
  shadeTools: {
    title: 'Modifier l’ombrage',
    layers: { skyline: 'Horizon', overhang: 'Surplomb', trees: 'Arbres' },
    hints: {
      skyline:
        'Suivez du doigt le sommet de ce qui vous entoure. Le bord est l’horizontale, le centre le zénith.',
      overhang:
        'Suivez du doigt le bord d’un balcon, avant-toit ou auvent. Tout ce qui est plus haut compte comme ombre.',
      trees:
        'Passez le doigt sur les arbres à feuilles caduques. Nus (%{firstMonth}–%{lastMonth}), ils laissent passer la moitié de la lumière.',
    },
    draw: 'Dessiner',
    erase: 'Gommer',
    traceOverhang: 'Tracer avec la caméra',
    whatIf: {
      title: 'Simulation',
      hint: 'Passez le doigt sur un arbre ou un mur, à la hauteur où vous le couperiez. Votre relevé reste inchangé.',
      sunPerDay: 'de soleil par jour',
      valuePerYear: 'par an',
      reset: 'Recommencer',
      unscannedTitle: 'Aucun ombrage à retirer',
      unscannedBody:
        'Relevez d’abord la ligne d’horizon, puis voyez ce que rapporterait la taille d’un arbre.',
      scan: 'Relever l’ombrage',
    },
  },
  diagnostics: {
    title: 'Test des capteurs',
    note: 'Tenez le téléphone droit, comme pour un relevé. Ces mesures sont utiles quand les trajectoires ne coïncident pas avec le ciel.',
    heading: 'Cap (nord géographique)',
    roll: 'Inclinaison latérale',
    declination: 'Déclinaison magnétique',
    compassAccuracy: 'Précision de la boussole',
    sensorRate: 'Fréquence des capteurs',
    focalLength: 'Focale (équiv. 35 mm)',
    fieldOfView: 'Champ de vision sur cet écran',
    captureTime: 'Durée de capture',
    pitchCorrection: 'Correction de hauteur (Aligner)',
    resetPitchCorrection: 'Réinitialiser la correction de hauteur',
    timeCapture: 'Chronométrer une capture',
    unavailable: 'Indisponible',
    noLocation: 'Sans position, le cap est donné par rapport au nord magnétique.',
    noCamera: 'La caméra est indisponible\u00a0: ses mesures sont donc absentes.',
  },
}
