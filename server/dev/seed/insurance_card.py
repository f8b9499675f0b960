from io import BytesIO

from PIL import Image, ImageDraw

from tidemark.patients.models import Patient


def draw_insurance_card(patient: Patient) -> bytes:
    """Return a JPEG of a fictional card."""
    image = Image.new("RGB", (856, 540), "#FDFDFB")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((0, 0, 856, 130), fill="#2B5C9E")
    drawing.text((48, 40), patient.insurance_carrier, fill="white", font_size=46)
    rows = {
        "MEMBER": patient.name,
        "MEMBER ID": patient.insurance_member_id,
        "GROUP": patient.insurance_group_number,
    }
    for index, (label, value) in enumerate(rows.items()):
        top = 170 + index * 115
        drawing.text((48, top), label, fill="#5B6B74", font_size=22)
        drawing.text((48, top + 30), value, fill="#1F2D35", font_size=40)
    drawing.text((700, 470), "SAMPLE", fill="#5B6B74", font_size=28)
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
