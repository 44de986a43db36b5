"""Invented people and model-written text for the demo data."""

from typing import NamedTuple

from wabi.users.models import Language

AM, OM, TI, EN = Language.AMHARIC, Language.OROMO, Language.TIGRINYA, Language.ENGLISH


class Person(NamedTuple):
    name: str
    language: Language
    area_name: str
    is_woman: bool = True


# Centre points of Addis Ababa's sub-cities: © OpenStreetMap contributors, ODbL.
AREA_CENTRES = {
    "Addis Ketema": (9.037, 38.728),
    "Akaki Kality": (8.899, 38.810),
    "Arada": (9.036, 38.752),
    "Bole": (8.982, 38.838),
    "Gullele": (9.072, 38.733),
    "Kirkos": (9.003, 38.758),
    "Kolfe Keranio": (9.018, 38.690),
    "Lemi Kura": (9.027, 38.878),
    "Lideta": (9.011, 38.729),
    "Nifas Silk-Lafto": (8.978, 38.752),
    "Yeka": (9.049, 38.828),
}

FAMILIES = [
    Person("Hanna T.", EN, "Bole"),
    Person("Dawit B.", AM, "Yeka", is_woman=False),
    Person("Selam W.", EN, "Arada"),
    Person("Tolasaa G.", OM, "Lemi Kura", is_woman=False),
    Person("ራሄል ተስፋዬ", AM, "Kirkos"),
    Person("Berhe H.", TI, "Bole", is_woman=False),
    Person("Semira A.", AM, "Kolfe Keranio"),
    Person("Yonas M.", EN, "Nifas Silk-Lafto", is_woman=False),
    Person("Hawwii B.", OM, "Akaki Kality"),
    Person("ሳባ ኪዳነ", TI, "Yeka"),
    Person("Bethlehem S.", AM, "Gullele"),
    Person("Abdi N.", OM, "Lideta", is_woman=False),
    Person("ሰለሞን አበበ", AM, "Addis Ketema", is_woman=False),
    Person("Liya F.", EN, "Lemi Kura"),
    Person("Mahlet Z.", AM, "Bole"),
    Person("Eden R.", EN, "Kirkos"),
    Person("Girma L.", AM, "Yeka", is_woman=False),
    Person("Freweyni T.", TI, "Arada"),
    Person("Obsee K.", OM, "Nifas Silk-Lafto"),
    Person("Nardos E.", AM, "Bole"),
]

HELPERS = [
    Person("Almaz K.", EN, "Bole"),
    Person("Chaltu D.", OM, "Yeka"),
    Person("Letay G.", TI, "Lemi Kura"),
    Person("Meron G.", AM, "Kirkos"),
    Person("Tigist A.", AM, "Bole"),
    Person("ብርቱካን ሞላ", AM, "Yeka"),
    Person("Ayyaantuu T.", OM, "Akaki Kality"),
    Person("Zeyneba M.", AM, "Kolfe Keranio"),
    Person("Tsega H.", TI, "Bole"),
    Person("Genet W.", EN, "Arada"),
    Person("Boontuu F.", OM, "Lemi Kura"),
    Person("Meseret Y.", AM, "Nifas Silk-Lafto"),
    Person("Kedir S.", OM, "Addis Ketema", is_woman=False),
    Person("ትርሓስ በርሀ", TI, "Kirkos"),
    Person("Aster N.", AM, "Gullele"),
    Person("Hiwot B.", EN, "Yeka"),
    Person("Leensaa M.", OM, "Bole"),
    Person("Fatuma J.", AM, "Lideta"),
    Person("የሺ ታደሰ", AM, "Lemi Kura"),
    Person("Mulu E.", AM, "Bole"),
    Person("Daraartuu B.", OM, "Kolfe Keranio"),
    Person("Abeba T.", TI, "Yeka"),
    Person("Tesfaye D.", AM, "Kirkos", is_woman=False),
    Person("Emebet S.", AM, "Akaki Kality"),
    Person("Rahma I.", OM, "Nifas Silk-Lafto"),
    Person("Senait F.", EN, "Bole"),
    Person("ወርቅነሽ ገብሬ", AM, "Arada"),
    Person("Kibra A.", TI, "Lideta"),
    Person("Sifan L.", OM, "Gullele"),
    Person("Konjit Z.", AM, "Yeka"),
    Person("Marta O.", EN, "Lemi Kura"),
    Person("Hayat K.", AM, "Addis Ketema"),
    Person("Biiftuu A.", OM, "Kirkos"),
    Person("Mebrat W.", TI, "Nifas Silk-Lafto"),
    Person("Tsehay M.", AM, "Bole"),
    Person("Eyerusalem P.", EN, "Gullele"),
    Person("Gammachuu H.", OM, "Akaki Kality", is_woman=False),
    Person("Azeb R.", AM, "Lideta"),
    Person("ኣልጋነሽ ተኽለ", TI, "Bole"),
    Person("Frehiwot C.", AM, "Kirkos"),
]

BIOS = {
    EN: [
        "I bake injera and cook fasting and everyday dishes. I am calm with small children.",
        "I am punctual and tidy. The last family I worked for can give a reference.",
    ],
    AM: [
        "እንጀራ መጋገርና የአገር ባህል ምግብ መሥራት እችላለሁ። ሰዓት አከብራለሁ።",
        "ልጆችን እወዳለሁ። ቀድሞ የሠራሁበት ቤተሰብ ስለ እኔ መመስከር ይችላል።",
        "ታማኝና ታታሪ ነኝ። ቤትን በንጽሕና እይዛለሁ።",
    ],
    OM: [
        "Buddeena tolchuu fi nyaata aadaa bilcheessuu nan danda'a. Yeroo nan kabaja.",
        "Daa'imman nan jaalladha. Hojii koo amanamummaan nan hojjedha.",
    ],
    TI: [
        "እንጀራ ምስንካትን ባህላዊ ምግቢ ምስራሕን እኽእል እየ። ሰዓት የኽብር።",
        "ቆልዑ እፈቱ እየ። ስራሐይ ብተኣማንነት እሰርሕ።",
    ],
}

POST_NOTES = {
    EN: "We are a quiet household near the main road. Meals are included, and we pay on time.",
    AM: "ቤታችን ከታክሲ መንገድ ቅርብ ነው። ምግብ እናቀርባለን፤ ደሞዝ በወቅቱ እንከፍላለን።",
    OM: "Manni keenya karaa guddaatti dhihoo dha. Mindaa yeroo isaatti ni kaffalla.",
    TI: "ገዛና ናብ ጽርግያ ቀረባ እዩ። ምግቢ ነቕርብ፤ ደሞዝ ኣብ ግዚኡ ንኸፍል።",
}

COMMENTS_ON_HELPERS = {
    EN: ["Always on time and kind to our children.", "Careful, honest and a very good cook."],
    AM: ["በጣም ታማኝና ጥንቁቅ ሠራተኛ።", "በሥራው በጣም ደስተኞች ነን። እናመሰግናለን።"],
    OM: ["Hojii qulqulluu fi amanamaa dha.", "Baay'ee gammanneerra. Galatoomaa."],
    TI: ["ጽቡቕን ጽሩይን ስራሕ።", "ብጣዕሚ ተሓጒስና። የቐንየልና።"],
}

COMMENTS_ON_FAMILIES = {
    EN: ["A respectful family. They paid on time.", "They kept to the hours that we agreed."],
    AM: ["ጥሩ ቤተሰብ ናቸው። ደሞዝ በወቅቱ ይከፍላሉ።", "የዕረፍት ቀኔን ያከብራሉ።"],
    OM: ["Maatii gaarii dha. Mindaa yeroon kaffalu.", "Guyyaa boqonnaa koo ni kabaju."],
    TI: ["ጽቡቓት ስድራቤት እዮም። ደሞዝ ኣብ ግዚኡ ይኸፍሉ።", "መዓልቲ ዕረፍተይ የኽብሩ።"],
}

# The family writes first; the two then alternate.
CONVERSATION = [
    "Selam! We have two children, aged 3 and 6.",
    "ሰላም! ሰኞ መጀመር እችላለሁ።",
    "Can we meet on Saturday morning?",
    "Yes. I will come with my sister.",
    "Good. Shall we meet at the café by the church?",
]
